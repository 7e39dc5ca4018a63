import {useTranslation} from 'react-i18next';
import {Checkbox, ItemRow} from '../../components';
import type {Item} from '../../domain/records';
import {useCurrentMember, useDataSelector, usePersonName} from '../../hooks';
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

/** An item of the kit that this pickup or return leaves where it is, with the reason. */
export function UnlistedItemRow({item}: {item: Item}) {
  const {t} = useTranslation();
  const holderName = usePersonName(item.holderId);
  const isMine = item.holderId === useCurrentMember().id;
  const holder = isMine
    ? t('kits.heldByYou')
    : t('kits.heldBy', {name: holderName});
  return (
    <ItemRow
      item={item}
      subtitle={[item.assetTag, holderName ? holder : item.location]}
    />
  );
}
