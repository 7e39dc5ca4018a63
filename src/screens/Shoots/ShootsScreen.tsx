import {useTranslation} from 'react-i18next';
import {Screen, Skeleton, SyncPill} from '../../components';

export function ShootsScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('navigation.sections.Shoots')} actions={<SyncPill />}>
      <Skeleton />
    </Screen>
  );
}
