import {useNavigation} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {useIsReplicaComplete} from '../hooks/useData';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {Skeleton} from './Skeleton';

/** Stands in for a screen whose record was deleted elsewhere, or has not been synced yet. */
export function MissingRecordScreen({title}: {title: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isReplicaComplete = useIsReplicaComplete();
  return (
    <Screen title={title}>
      {isReplicaComplete ? (
        <EmptyState
          icon={FileX}
          title={t('common.deleted.title')}
          hint={t('common.deleted.hint')}
          action={{
            label: t('common.deleted.goBack'),
            onPress: navigation.goBack,
            variant: 'secondary',
            icon: undefined,
          }}
        />
      ) : (
        <Skeleton rowCount={3} />
      )}
    </Screen>
  );
}
