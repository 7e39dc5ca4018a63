import {useFormikContext} from 'formik';
import {useBeforeUnload, useBlocker} from 'react-router';
import {getToken} from '../api/session';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before the user leaves the enclosing form with unsaved edits. */
export function LeaveGuard() {
  const {dirty} = useFormikContext();
  const blocker = useBlocker(() => dirty && getToken() !== '');
  useBeforeUnload(event => dirty && event.preventDefault());

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you edited on this page isn’t saved yet."
      confirmLabel="Discard"
      isDestructive
      onConfirm={async () => blocker.proceed()}
      onClose={blocker.reset}
    />
  );
}
