import type {FormikHelpers} from 'formik';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../services/ApiError';
import {getErrorText} from '../../utils/errors';
import {useAuthContext} from './AuthContext';

/** Returns a Formik `onSubmit` that puts a failure beside its field, or else in the form's status. */
export function useAuthSubmit<Values extends object>(
  submit: (values: Values, serverUrl: string) => Promise<void>,
) {
  const {t} = useTranslation();
  const {serverUrl} = useAuthContext();

  return async (values: Values, form: FormikHelpers<Values>): Promise<void> => {
    form.setStatus(serverUrl ? undefined : t('auth.server.missing'));
    try {
      if (serverUrl) {
        await submit(values, serverUrl);
      }
    } catch (error) {
      if (error instanceof ApiError && error.field && error.field in values) {
        form.setFieldError(error.field, getErrorText(error));
      } else {
        form.setStatus(getErrorText(error));
      }
    }
  };
}
