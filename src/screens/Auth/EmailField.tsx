import type {FormikProps} from 'formik';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {FormField, type TextField} from '../../components';

interface EmailFieldProps<Values> extends Partial<
  ComponentProps<typeof TextField>
> {
  form: FormikProps<Values>;
}

export function EmailField<Values extends {email: string}>(
  props: EmailFieldProps<Values>,
) {
  const {t} = useTranslation();
  return (
    <FormField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      // iOS offers and saves a password only together with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
