import type {FormikProps} from 'formik';
import type {ComponentProps} from 'react';
import {FormField, type TextField} from '../../components';

interface PasswordFieldProps<Values> extends ComponentProps<typeof TextField> {
  form: FormikProps<Values>;
  name: keyof Values & string;
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values>(props: PasswordFieldProps<Values>) {
  // The keyboard would otherwise correct and learn a password while it is revealed.
  return (
    <FormField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
