import {type FormikProps, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {parseRecoveryCode} from '../../domain/recoveryCode';
import {getErrorText} from '../../utils/errors';

export type RecoveryCodeForm = FormikProps<{code: string}>;

/** `submitCode` resolves with an error text if the code is wrong. Any failure shows at the field. */
export function useRecoveryCodeForm(
  submitCode: (code: string) => Promise<string | undefined>,
): RecoveryCodeForm {
  const {t} = useTranslation();
  return useFormik({
    initialValues: {code: ''},
    validationSchema: object({
      code: string().test(
        'format',
        t('lockbox.code.incomplete'),
        (text = '') => parseRecoveryCode(text) !== null,
      ),
    }),
    async onSubmit({code}, form) {
      form.setFieldError('code', await submitCode(code).catch(getErrorText));
    },
  });
}
