import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {EmptyState, showErrorToast, useConfirm} from '../../components';
import {StandaloneScreen} from '../../components/StandaloneScreen';
import {StorageError} from '../../core/store';
import {useSessionManager} from '../../hooks';

export function UnreadableStoreScreen({error}: {error: unknown}) {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const confirm = useConfirm();
  const isTooNew =
    error instanceof StorageError && error.code === 'storage_too_new';

  const archiveState = async () => {
    const isConfirmed = await confirm({
      title: t('sync.unreadable.confirmTitle'),
      message: t('sync.unreadable.confirmMessage'),
      confirmLabel: t('sync.unreadable.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionManager.archiveUnreadableState().catch(showErrorToast);
    }
  };

  return (
    <StandaloneScreen>
      <EmptyState
        icon={HardDrive}
        title={t('sync.unreadable.title')}
        hint={t(
          isTooNew ? 'sync.unreadable.tooNewHint' : 'sync.unreadable.hint',
        )}
        action={{
          label: t('common.tryAgain'),
          icon: RefreshCw,
          onPress: () => sessionManager.restoreSession(),
        }}
        secondaryAction={
          isTooNew
            ? undefined
            : {label: t('sync.unreadable.archive'), onPress: archiveState}
        }
      />
    </StandaloneScreen>
  );
}
