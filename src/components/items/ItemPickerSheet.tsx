import {useNavigation} from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {searchItems} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import {useCollection} from '../../hooks/useData';
import {RouteName} from '../../navigation/routeNames';
import {Button} from '../Button';
import {Divider} from '../Card';
import {CheckMark} from '../Checkbox';
import {EmptyState, NoResultsState} from '../EmptyState';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';
import {VirtualList} from '../VirtualList';
import {ItemRow} from './ItemRow';

interface ItemPickerSheetProps {
  title: string;
  /** Makes it a multiple choice: `onSelect` toggles an item, and the sheet stays open. */
  selectedIds?: readonly string[];
  isIncluded?: (item: Item) => boolean;
  onSelect: (item: Item) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A search over the inventory, for choosing one item or several. */
export function ItemPickerSheet({
  title,
  selectedIds,
  isIncluded,
  onSelect,
  onClose,
  footer,
}: ItemPickerSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useCollection('items');
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchItems(items, query, isIncluded),
    [items, query, isIncluded],
  );

  const selectItem = (item: Item) => {
    if (!selectedIds) {
      onClose();
    }
    onSelect(item);
  };

  if (items.size === 0) {
    const addItem = () => {
      onClose();
      navigation.navigate(RouteName.ItemEdit);
    };
    return (
      <Sheet title={title} onClose={onClose}>
        <ScrollView>
          <EmptyState
            icon={Package}
            title={t('inventory.empty.title')}
            hint={t('inventory.empty.hint')}
            action={{label: t('inventory.newItem'), onPress: addItem}}
          />
        </ScrollView>
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isTall>
      <SearchField
        isOnCard
        value={query}
        onChange={setQuery}
        placeholder={t('common.searchItems')}
      />
      <VirtualList
        data={matches}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <ItemRow
            item={item}
            onPress={selectItem}
            isSelected={selectedIds?.includes(item.id)}
            trailing={
              selectedIds && (
                <CheckMark isChecked={selectedIds.includes(item.id)} />
              )
            }
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoResultsState />}
      />
      {footer}
      {selectedIds && <Button label={t('common.done')} onPress={onClose} />}
    </Sheet>
  );
}
