import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, IconTile, SelectSheet} from '../../components';
import {getItemIcon} from '../../components/items/categoryIcons';
import {countItemsByCategory} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import {useCollection} from '../../hooks';
import {sizes} from '../../theme';

export interface InventoryFilter {
  status: Item['status'] | null;
  category: string | null;
}

export const NO_FILTER: InventoryFilter = {status: null, category: null};

interface InventoryFiltersProps {
  filter: InventoryFilter;
  onChange: (filter: InventoryFilter) => void;
}

export function InventoryFilters({filter, onChange}: InventoryFiltersProps) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  const renderStatusChip = (status: Item['status']) => (
    <Chip
      label={t(`common.itemStatus.${status}`)}
      isSelected={filter.status === status}
      onPress={() =>
        onChange({...filter, status: filter.status === status ? null : status})
      }
    />
  );

  const buildCategoryOptions = () =>
    [...countItemsByCategory(items)]
      .filter(([category]) => category !== '')
      .sort(([first], [second]) => first.localeCompare(second))
      .map(([category, count]) => ({
        value: category,
        label: category,
        description: t('common.itemCount', {count}),
        leading: (
          <IconTile
            icon={getItemIcon({category, isCase: false})}
            size={sizes.smallThumbnail}
          />
        ),
      }));

  return (
    <>
      <ChipRow>
        <Chip
          label={t('inventory.allCount', {count: items.size})}
          isSelected={!filter.status && !filter.category}
          onPress={() => onChange(NO_FILTER)}
        />
        {renderStatusChip('available')}
        {renderStatusChip('checked_out')}
        <Chip
          hasMenu
          label={filter.category ?? t('inventory.fields.category')}
          isSelected={!!filter.category}
          onPress={() => setIsChoosingCategory(true)}
        />
        {renderStatusChip('in_repair')}
        {renderStatusChip('retired')}
      </ChipRow>
      {isChoosingCategory && (
        <SelectSheet
          title={t('inventory.fields.category')}
          options={[
            {
              value: null,
              label: t('inventory.allCategories'),
              leading: (
                <IconTile icon={LayoutGrid} size={sizes.smallThumbnail} />
              ),
            },
            ...buildCategoryOptions(),
          ]}
          value={filter.category}
          onSelect={category => onChange({...filter, category})}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </>
  );
}
