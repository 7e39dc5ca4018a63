import {useTranslation} from 'react-i18next';
import {ErrorState, ListScreen, Skeleton} from '../../components';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {HistoryNotice} from './HistoryNotice';
import {ItemEventRow} from './ItemEventRow';
import {useItemHistory} from './useItemHistory';

export function ItemHistoryScreen({route}: ScreenProps<RouteName.ItemHistory>) {
  const {t} = useTranslation();
  const {events = [], query} = useItemHistory(route.params.itemId);
  const fetchNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  };

  return (
    <ListScreen
      title={t('inventory.history.title')}
      rows={events}
      renderRow={event => <ItemEventRow event={event} />}
      onEndReached={fetchNextPage}
      listFooter={
        query.isFetchingNextPage ? (
          <Skeleton rowCount={1} />
        ) : (
          query.isFetchNextPageError && (
            <HistoryNotice error={query.error} onRetry={fetchNextPage} />
          )
        )
      }
      emptyState={
        query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton />
        )
      }
    />
  );
}
