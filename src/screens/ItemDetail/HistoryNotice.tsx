import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {ApiError, isConnectionError} from '../../services/ApiError';
import {getErrorText} from '../../utils/errors';

/** Explains why history did not load. Being offline or not synced yet is not an error. */
export function HistoryNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const {t} = useTranslation();
  if (isConnectionError(error)) {
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        text={t('inventory.history.offline')}
      />
    );
  }
  if (error instanceof ApiError && error.code === 'not_found') {
    return <Notice tone="neutral" text={t('inventory.history.notSynced')} />;
  }
  return (
    <>
      <Notice tone="warning" text={getErrorText(error)} />
      <Button
        isCompact
        variant="secondary"
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </>
  );
}
