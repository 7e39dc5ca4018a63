import {useTranslation} from 'react-i18next';
import {Screen, Skeleton, SyncPill} from '../../components';

export function TasksScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('navigation.sections.Tasks')} actions={<SyncPill />}>
      <Skeleton />
    </Screen>
  );
}
