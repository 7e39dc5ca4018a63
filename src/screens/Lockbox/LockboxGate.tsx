import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ErrorState,
  MissingRecordScreen,
  Screen,
  Skeleton,
} from '../../components';
import type {
  LockboxDoc,
  LockboxKeyRecord,
  WorkspaceKey,
} from '../../domain/lockbox';
import {useCollection, useIsReplicaComplete, useRecord} from '../../hooks';
import {LockboxIntroduction} from './LockboxIntroduction';
import {UnlockForm} from './UnlockForm';
import {useStoredKey} from './useStoredKey';

interface LockboxGateProps {
  children: (
    workspaceKey: WorkspaceKey,
    keyRecord: LockboxKeyRecord,
  ) => ReactElement;
}

/** Shows `children` once this phone is unlocked, and set-up or unlocking until then. */
export function LockboxGate({children}: LockboxGateProps) {
  const {t} = useTranslation();
  const isReplicaComplete = useIsReplicaComplete();
  const [keyRecord] = useCollection('lockboxKeys').getAll();
  const {data: storedKey, error, isPending, refetch} = useStoredKey();

  if (isPending || error || !isReplicaComplete) {
    return (
      <Screen title={t('lockbox.title')}>
        {error ? (
          <ErrorState error={error} onRetry={() => refetch()} />
        ) : (
          <Skeleton rowCount={4} />
        )}
      </Screen>
    );
  }
  if (!keyRecord) {
    return <LockboxIntroduction />;
  }
  // The ids differ after another admin has erased the Lockbox and set it up again.
  return storedKey?.id === keyRecord.id ? (
    children(storedKey, keyRecord)
  ) : (
    <UnlockForm keyId={keyRecord.id} />
  );
}

export interface UnlockedDocument {
  doc: LockboxDoc;
  workspaceKey: WorkspaceKey;
}

interface DocumentGateProps {
  docId: string;
  children: (document: UnlockedDocument) => ReactElement;
}

/** A LockboxGate for a screen about one document, which may have been deleted. */
export function DocumentGate({docId, children}: DocumentGateProps) {
  const {t} = useTranslation();
  const doc = useRecord('lockboxDocs', docId);
  if (!doc) {
    return <MissingRecordScreen title={t('lockbox.title')} />;
  }
  return (
    <LockboxGate>{workspaceKey => children({doc, workspaceKey})}</LockboxGate>
  );
}
