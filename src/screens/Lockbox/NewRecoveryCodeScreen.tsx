import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LockboxKeyRecord, WorkspaceKey} from '../../domain/lockbox';
import {useSession} from '../../hooks';
import {rewrapLockboxKey} from '../../services/lockbox.api';
import {LockboxGate} from './LockboxGate';
import {RecoveryCodeSteps} from './RecoveryCodeSteps';

export function NewRecoveryCodeScreen() {
  return (
    <LockboxGate>
      {(workspaceKey, keyRecord) => (
        <NewRecoveryCode workspaceKey={workspaceKey} keyRecord={keyRecord} />
      )}
    </LockboxGate>
  );
}

function NewRecoveryCode({
  workspaceKey,
  keyRecord,
}: {
  workspaceKey: WorkspaceKey;
  keyRecord: LockboxKeyRecord;
}) {
  const {t} = useTranslation();
  const {api} = useSession();
  // Kept from when the screen opened, so that a code issued meanwhile is not silently replaced.
  const [previousWrappedKey] = useState(keyRecord.wrappedKey);

  return (
    <RecoveryCodeSteps
      title={t('lockbox.newCode.title')}
      warning={t('lockbox.newCode.warning')}
      successText={t('lockbox.newCode.done')}
      keyBytes={workspaceKey.bytes}
      saveWrappedKey={wrappedKey =>
        rewrapLockboxKey(api, workspaceKey.id, {wrappedKey, previousWrappedKey})
      }
    />
  );
}
