import type {FormikHelpers} from 'formik';
import {ApiError} from '../services/ApiError';
import {getErrorText} from './errors';

/** Returns the fields of `edited` that differ from `original`, so that concurrent edits merge. */
export function pickChanges<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Returns a Formik `onSubmit` that shows a failure beside its field, or else as the form's status. */
export function withFormErrors<Values extends object>(
  submit: (values: Values) => Promise<void>,
) {
  return async (values: Values, form: FormikHelpers<Values>): Promise<void> => {
    form.setStatus(undefined);
    try {
      await submit(values);
    } catch (error) {
      if (error instanceof ApiError && error.field && error.field in values) {
        form.setFieldError(error.field, getErrorText(error));
      } else {
        form.setStatus(getErrorText(error));
      }
    }
  };
}
