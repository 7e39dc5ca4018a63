import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  ListScreen,
  SegmentedControl,
  Skeleton,
  SyncPill,
} from '../../components';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {CheckoutRow} from './CheckoutRow';
import {CHECKOUT_FILTERS, useCheckoutList} from './useCheckoutList';

export function CheckoutsScreen({
  navigation,
  route,
}: ScreenProps<RouteName.Checkouts>) {
  const {t} = useTranslation();
  const filter =
    CHECKOUT_FILTERS.find(name => name === route.params?.filter) ?? 'mine';
  const {checkouts, closedQuery} = useCheckoutList(filter);
  const isClosed = filter === 'closed';

  const renderEmptyState = () => {
    if (isClosed && closedQuery.isError) {
      return (
        <ErrorState error={closedQuery.error} onRetry={closedQuery.refetch} />
      );
    }
    if (isClosed && closedQuery.isPending) {
      return <Skeleton />;
    }
    return (
      <EmptyState
        icon={ArrowLeftRight}
        title={t(`checkouts.filters.${filter}.emptyTitle`)}
        hint={t(`checkouts.filters.${filter}.emptyHint`)}
        action={{
          label: t('checkouts.scanGear'),
          icon: ScanLine,
          onPress: () => navigation.navigate(RouteName.Scanner),
        }}
      />
    );
  };

  return (
    <ListScreen
      title={t('navigation.sections.Checkouts')}
      actions={<SyncPill isHiddenWhenSynced />}
      accessory={
        <SegmentedControl
          isOnDark
          options={CHECKOUT_FILTERS.map(value => ({
            value,
            label: t(`checkouts.filters.${value}.label`),
          }))}
          value={filter}
          onChange={value => navigation.setParams({filter: value})}
        />
      }
      rows={checkouts}
      renderRow={checkout => <CheckoutRow checkout={checkout} />}
      emptyState={renderEmptyState()}
      listFooter={
        isClosed && closedQuery.isFetchingNextPage && <Skeleton rowCount={2} />
      }
      onEndReached={() =>
        isClosed &&
        closedQuery.hasNextPage &&
        !closedQuery.isFetching &&
        closedQuery.fetchNextPage()
      }
    />
  );
}
