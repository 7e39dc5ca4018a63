import type {Checkout} from './records';

export function isOverdue(
  checkout: Checkout | undefined,
  now: number,
): boolean {
  return (
    !!checkout?.dueAt &&
    checkout.state !== 'closed' &&
    Date.parse(checkout.dueAt) < now
  );
}

/** Returns the items that are still out on `checkout`, including those reported missing. */
export function getOpenItemIds(checkout: Checkout): string[] {
  const returnedIds = new Set(checkout.returnedItemIds);
  return checkout.itemIds.filter(itemId => !returnedIds.has(itemId));
}
