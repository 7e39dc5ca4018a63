import {type FormikProps, getIn} from 'formik';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps<Values> extends TextFieldProps {
  form: FormikProps<Values>;
  name: keyof Values & string;
}

/** Returns the error of the field `name`, once the user has left it or submitted the form. */
export function getFieldError<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): string | undefined {
  return getIn(form.touched, name) || form.submitCount > 0
    ? getIn(form.errors, name)
    : undefined;
}

/** A TextField for one field of a Formik form. */
export function FormField<Values>({
  form,
  name,
  ...props
}: FormFieldProps<Values>) {
  return (
    <TextField
      value={getIn(form.values, name)}
      error={getFieldError(form, name)}
      onChangeText={text => form.setFieldValue(name, text)}
      // Validating on blur would clear an error that the server reported for another field.
      onBlur={() => form.setFieldTouched(name, true, false)}
      {...props}
    />
  );
}
