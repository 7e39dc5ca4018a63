import {useTranslation} from 'react-i18next';
import {ItemRow} from '../../components';
import type {Item} from '../../domain/records';
import {useNow, useRecord} from '../../hooks';
import {describeDueDate} from '../Checkouts/describeDueDate';

/** An item that is out, with its due date in place of its holder. */
export function HeldItemRow({item}: {item: Item}) {
  const {t} = useTranslation();
  const now = useNow();
  const dueAt = useRecord('checkouts', item.checkoutId)?.dueAt;
  return (
    <ItemRow
      item={item}
      subtitle={[item.assetTag, dueAt && describeDueDate(t, dueAt, now)]}
    />
  );
}
