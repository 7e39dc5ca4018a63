import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useIsOffline} from '../../hooks';

export function OfflineNotice() {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return isOffline ? (
    <Notice tone="neutral" icon={CloudOff} text={t('lockbox.offline')} />
  ) : null;
}
