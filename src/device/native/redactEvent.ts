import type {ErrorEvent} from '@sentry/react-native';

const SECRET_PATTERNS = [
  // URLs: paths, queries and fragments carry tokens and document keys.
  /\b[a-z][a-z0-9+.-]*:\/\/\S+/gi,
  // E-mail addresses.
  /[^\s@]+@[^\s@]+/g,
  // Session tokens, encoded keys and recovery codes.
  /[\w+/=.-]{32,}/g,
];

function redactText(text: string | undefined): string | undefined {
  return (
    text &&
    SECRET_PATTERNS.reduce(
      (result, pattern) => result.replace(pattern, '[redacted]'),
      text,
    )
  );
}

/** Keeps the stack trace and device details, and removes whatever can hold a secret. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
