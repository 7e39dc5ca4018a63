import {itemsByHolder} from './inventory';
import type {Collections, Item} from './records';

/**
 * Returns what `personId` holds, the earliest due first. An item inside a case that they hold too
 * is left out, because the case stands for it.
 */
export function listHeldItems(
  {items, checkouts}: Pick<Collections, 'items' | 'checkouts'>,
  personId: string,
): Item[] {
  const getDueTime = (item: Item): number => {
    const dueAt = checkouts.get(item.checkoutId)?.dueAt;
    return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
  };
  return itemsByHolder
    .find(items, personId)
    .filter(item => items.get(item.parentCaseId)?.holderId !== personId)
    .map(item => ({item, dueTime: getDueTime(item)}))
    .sort(
      (first, second) =>
        first.dueTime - second.dueTime ||
        (first.item.name < second.item.name ? -1 : 1),
    )
    .map(({item}) => item);
}
