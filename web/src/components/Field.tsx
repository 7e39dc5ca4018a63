import {useField, useFormikContext} from 'formik';
import {Eye, EyeOff} from 'lucide-react';
import {type ComponentProps, type ReactNode, useId, useState} from 'react';
import {Button} from './Button';
import styles from './Field.module.css';
import {Input, Select} from './Input';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

type ControlProps = ComponentProps<'input'> & ComponentProps<'select'>;

/** Connects a control to Formik. Its error appears from the first submission on. */
function Field({
  name,
  label,
  hint,
  renderControl,
}: FieldProps & {renderControl(props: ControlProps): ReactNode}) {
  const id = useId();
  const [field, meta] = useField(name);
  const error = useFormikContext().submitCount > 0 ? meta.error : undefined;
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      {renderControl({
        ...field,
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': `${id}-description`,
      })}
      {(error ?? hint) && (
        <small id={`${id}-description`} role={error && 'alert'}>
          {error ?? hint}
        </small>
      )}
    </div>
  );
}

export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & ComponentProps<typeof Input>) {
  return (
    <Field
      name={name}
      label={label}
      hint={hint}
      renderControl={props => <Input {...props} {...inputProps} />}
    />
  );
}

export function SelectField({
  children,
  ...fieldProps
}: FieldProps & {children: ReactNode}) {
  return (
    <Field
      {...fieldProps}
      renderControl={props => <Select {...props}>{children}</Select>}
    />
  );
}

export function PasswordField(
  props: FieldProps & {autoComplete: 'current-password' | 'new-password'},
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      type={isVisible ? 'text' : 'password'}
      accessory={
        <Button
          variant="plain"
          isCompact
          icon={isVisible ? EyeOff : Eye}
          aria-label={isVisible ? 'Hide password' : 'Show password'}
          onClick={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function CheckboxField({name, label}: FieldProps) {
  const [field] = useField({name, type: 'checkbox'});
  return (
    <label className={styles.checkbox}>
      <input type="checkbox" {...field} />
      {label}
    </label>
  );
}
