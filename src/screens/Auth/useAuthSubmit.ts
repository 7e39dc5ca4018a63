import type {FormikHelpers} from 'formik';
import {useTranslation} from 'react-i18next';
import {withFormErrors} from '../../utils/forms';
import {useAuthContext} from './AuthContext';

/** Returns a Formik `onSubmit` that calls `submit` with the server's address, once one is set. */
export function useAuthSubmit<Values extends object>(
  submit: (values: Values, serverUrl: string) => Promise<void>,
) {
  const {t} = useTranslation();
  const {serverUrl} = useAuthContext();

  return serverUrl
    ? withFormErrors<Values>(values => submit(values, serverUrl))
    : async (_: Values, form: FormikHelpers<Values>) =>
        form.setStatus(t('auth.server.missing'));
}
