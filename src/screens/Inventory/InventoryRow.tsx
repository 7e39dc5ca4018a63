import {memo} from 'react';
import {ItemRow} from '../../components';
import type {Item} from '../../domain/records';
import {useDataSelector} from '../../hooks';
import {isUnresolved, ticketsByItem} from '../../sync/effects/repairEffects';

/** An item that is in repair shows its issue in place of its location. */
export const InventoryRow = memo(({item}: {item: Item}) => {
  const issue = useDataSelector(data =>
    item.status === 'in_repair'
      ? ticketsByItem.find(data.tickets, item.id).find(isUnresolved)?.issue
      : undefined,
  );
  return <ItemRow item={item} subtitle={issue && [item.assetTag, issue]} />;
});
