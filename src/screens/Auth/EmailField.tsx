import type {FormikProps} from 'formik';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../components';

export function EmailField<Values extends {email: string}>({
  form,
}: {
  form: FormikProps<Values>;
}) {
  const {t} = useTranslation();
  return (
    <FormField
      form={form}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
