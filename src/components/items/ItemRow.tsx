import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {getCaseContents} from '../../domain/cases';
import type {Item} from '../../domain/records';
import {useDataSelector} from '../../hooks/useData';
import {usePersonName} from '../../hooks/usePeople';
import {RouteName} from '../../navigation/routeNames';
import {ListRow, type ListRowProps} from '../ListRow';
import {ItemStatusPill} from './ItemStatusPill';
import {ItemThumbnail} from './ItemThumbnail';

interface ItemRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'trailing' | 'action' | 'isSelected' | 'isExpanded'
> {
  item: Item;
  /** The default opens the item. Null makes the row not pressable. */
  onPress?: ((item: Item) => void) | null;
}

/** An item with its photo, tag, holder or location, and status. Props replace those defaults. */
export const ItemRow = memo(function ItemRowView({
  item,
  onPress,
  subtitle,
  trailing,
  ...rowProps
}: ItemRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const holderName = usePersonName(item.holderId);
  const contentCount = useDataSelector(data =>
    item.isCase ? getCaseContents(data.items, item.id).length : 0,
  );
  const openItem = () =>
    navigation.navigate(RouteName.ItemDetail, {itemId: item.id});

  return (
    <ListRow
      title={item.name}
      subtitle={
        subtitle ?? [
          item.assetTag,
          contentCount > 0 && t('common.itemCount', {count: contentCount}),
          holderName ?? item.location,
        ]
      }
      leading={<ItemThumbnail item={item} />}
      trailing={
        trailing === undefined ? <ItemStatusPill item={item} /> : trailing
      }
      onPress={onPress === null ? undefined : () => (onPress ?? openItem)(item)}
      {...rowProps}
    />
  );
});
