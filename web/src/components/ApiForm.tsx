import {Form, Formik, type FormikHelpers, type FormikValues} from 'formik';
import type {ReactNode} from 'react';
import type {Schema} from 'yup';
import {getErrorMessage, getApiError} from '../api/errors';
import {Button} from './Button';
import styles from './Field.module.css';
import {Notice} from './Notice';

interface ApiFormProps<Values> {
  initialValues: Values;
  schema: Schema;
  submitLabel: string;
  onSubmit(values: Values): Promise<unknown>;
  children: ReactNode;
}

/** Shows a refusal beside the field that the API names, or else above the submit button. */
export function ApiForm<Values extends FormikValues>({
  initialValues,
  schema,
  submitLabel,
  onSubmit,
  children,
}: ApiFormProps<Values>) {
  async function submitValues(values: Values, form: FormikHelpers<Values>) {
    form.setStatus(undefined);
    try {
      await onSubmit(values);
      form.resetForm({values});
    } catch (error) {
      const field = getApiError(error)?.field;
      if (field && field in values) {
        form.setFieldError(field, getErrorMessage(error));
      } else {
        form.setStatus(getErrorMessage(error));
      }
    }
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      validateOnBlur={false}
      onSubmit={submitValues}>
      {({status, isSubmitting}) => (
        <Form className={styles.form} noValidate>
          {children}
          {status && <Notice tone="danger">{status}</Notice>}
          <Button type="submit" isLoading={isSubmitting}>
            {submitLabel}
          </Button>
        </Form>
      )}
    </Formik>
  );
}
