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

/** Sorts by due time, with undated checkouts last, and then from newest to oldest. */
export function sortByDueDate(checkouts: readonly Checkout[]): Checkout[] {
  return checkouts
    .map(checkout => ({
      checkout,
      dueTime: checkout.dueAt
        ? Date.parse(checkout.dueAt)
        : Number.MAX_SAFE_INTEGER,
      createdTime: Date.parse(checkout.createdAt),
    }))
    .sort(
      (first, second) =>
        first.dueTime - second.dueTime ||
        second.createdTime - first.createdTime,
    )
    .map(({checkout}) => checkout);
}
