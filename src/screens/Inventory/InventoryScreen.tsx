import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  HeaderButton,
  ListScreen,
  NoResultsState,
  SearchField,
  SyncPill,
} from '../../components';
import {searchItems} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import {useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {InventoryFilters, NO_FILTER} from './InventoryFilters';
import {InventoryRow} from './InventoryRow';

export function InventoryScreen({
  navigation,
}: ScreenProps<RouteName.Inventory>) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);

  const matches = useMemo(() => {
    const {status, category} = filter;
    const isIncluded = (item: Item) =>
      (!status || item.status === status) &&
      (!category || item.category === category);
    return searchItems(
      items,
      query,
      status || category ? isIncluded : undefined,
    );
  }, [items, query, filter]);

  const addItem = () => navigation.navigate(RouteName.ItemEdit);
  const clearFilters = () => {
    setQuery('');
    setFilter(NO_FILTER);
  };

  return (
    <ListScreen
      title={t('inventory.title')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Plus}
            label={t('inventory.newItem')}
            onPress={addItem}
          />
        </>
      }
      accessory={
        items.size > 0 && (
          <SearchField
            value={query}
            onChange={setQuery}
            placeholder={t('common.searchItems')}
          />
        )
      }
      listHeader={
        items.size > 0 && (
          <InventoryFilters filter={filter} onChange={setFilter} />
        )
      }
      rows={matches}
      renderRow={item => <InventoryRow item={item} />}
      emptyState={
        items.size > 0 ? (
          <NoResultsState onClear={clearFilters} />
        ) : (
          <EmptyState
            icon={Package}
            title={t('inventory.empty.title')}
            hint={t('inventory.empty.hint')}
            action={{label: t('inventory.newItem'), onPress: addItem}}
          />
        )
      }
    />
  );
}
