import Package from 'lucide-react-native/icons/package';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchableListScreen} from '../../components';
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

  return (
    <SearchableListScreen
      title={t('inventory.title')}
      hasRecords={items.size > 0}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('common.searchItems'),
      }}
      filters={<InventoryFilters filter={filter} onChange={setFilter} />}
      onClearFilters={() => setFilter(NO_FILTER)}
      createAction={{label: t('inventory.newItem'), onPress: addItem}}
      rows={matches}
      renderRow={item => <InventoryRow item={item} />}
      emptyState={{
        icon: Package,
        title: t('inventory.empty.title'),
        hint: t('inventory.empty.hint'),
      }}
    />
  );
}
