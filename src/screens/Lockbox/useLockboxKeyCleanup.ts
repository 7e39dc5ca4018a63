import {useEffect} from 'react';
import {useDevice, useRecord, useSession} from '../../hooks';
import {useStoreKey} from './useStoredKey';

/** Erases the workspace key when the signed-in member stops being an admin. */
export function useLockboxKeyCleanup(): void {
  const {crashReporter} = useDevice();
  const storeKey = useStoreKey();
  // The profile from sign-in can predate a promotion, so only the synced role counts.
  const role = useRecord('members', useSession().account.profile.id)?.role;

  useEffect(() => {
    if (role === 'member') {
      storeKey(null).catch(error => crashReporter.reportError(error));
    }
  }, [crashReporter, role, storeKey]);
}
