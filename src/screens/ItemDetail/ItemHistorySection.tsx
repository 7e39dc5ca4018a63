import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RowCard, SectionHeader, Skeleton} from '../../components';
import {RouteName} from '../../navigation/routeNames';
import {HistoryNotice} from './HistoryNotice';
import {ItemEventRow} from './ItemEventRow';
import {useItemHistory} from './useItemHistory';

const MAX_ROW_COUNT = 3;

export function ItemHistorySection({itemId}: {itemId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {events, query} = useItemHistory(itemId);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate(RouteName.ItemHistory, {itemId}),
  };

  return (
    <>
      <SectionHeader
        title={t('inventory.history.title')}
        action={
          events && events.length > MAX_ROW_COUNT ? seeAllAction : undefined
        }
      />
      {events && (
        <RowCard>
          {events.slice(0, MAX_ROW_COUNT).map(event => (
            <ItemEventRow key={event.id} event={event} />
          ))}
        </RowCard>
      )}
      {query.isPending && <Skeleton rowCount={2} />}
      {query.isLoadingError && (
        <HistoryNotice error={query.error} onRetry={query.refetch} />
      )}
    </>
  );
}
