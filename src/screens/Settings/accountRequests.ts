import type {FormikHelpers} from 'formik';
import type {Session} from '../../core/Session';
import {ApiError} from '../../services/ApiError';
import {getErrorText} from '../../utils/errors';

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

/**
 * Runs a request that revokes the session's token. The server's disconnect can arrive before its
 * response, and would start a pull whose 401 signs the member out.
 */
export async function runWithRealtimeClosed(
  session: Session,
  request: () => Promise<void>,
): Promise<void> {
  session.realtime.close();
  try {
    await request();
  } catch (error) {
    session.reconnect();
    throw error;
  }
}
