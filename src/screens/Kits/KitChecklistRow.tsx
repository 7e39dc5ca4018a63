import {Checkbox, ItemRow} from '../../components';
import type {Item} from '../../domain/records';
import {useDataSelector} from '../../hooks';
import type {KitChecklist} from './useKitChecklist';

export function KitChecklistRow({
  item,
  checklist,
}: {
  item: Item;
  checklist: KitChecklist;
}) {
  const isChecked = checklist.isChecked(item);
  const isMissing = useDataSelector(
    data =>
      !!data.checkouts.get(item.checkoutId)?.missingItemIds.includes(item.id),
  );
  const toggleItem = () => checklist.setChecked(item, !isChecked);
  return (
    <ItemRow
      item={item}
      trailing={isMissing ? undefined : null}
      action={
        <Checkbox
          isChecked={isChecked}
          label={item.name}
          onChange={toggleItem}
        />
      }
      onPress={toggleItem}
    />
  );
}
