import i18next from 'i18next';

/** Translates an error by its `code`: an ApiError, a StorageError or an operation's rejection. */
export function getErrorText(error: unknown): string {
  const code = (error as {code?: unknown} | null)?.code;
  return i18next.t(`errors.${String(code)}`, {
    defaultValue: i18next.t('errors.unknown'),
  });
}
