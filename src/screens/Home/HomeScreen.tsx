import {useTranslation} from 'react-i18next';
import {Screen, Skeleton, SyncPill} from '../../components';

export function HomeScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('navigation.sections.Home')} actions={<SyncPill />}>
      <Skeleton />
    </Screen>
  );
}
