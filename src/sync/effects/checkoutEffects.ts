import type {Item} from '../../domain/records';
import type {Schemas} from '../../services/types';
import type {OperationContext} from '../operations/defineOperation';
import type {Draft} from '../view/Draft';
import {refreshKitState} from './kitEffects';
import {needsRepair} from './repairEffects';

export type NewCheckout = Schemas['CheckoutCreate'] & {id: string};

/** Returns the items of `request` that pass `canGoOut`, or none if the checkout already exists. */
export function selectCheckoutItems(
  draft: Draft,
  request: NewCheckout,
  {rejectedItemIds}: OperationContext,
  canGoOut: (item: Item) => boolean,
): Item[] {
  if (draft.getRecord('checkouts', request.id)) {
    return [];
  }
  return request.itemIds
    .flatMap(itemId => draft.getRecord('items', itemId) ?? [])
    .filter(item => !rejectedItemIds.has(item.id) && canGoOut(item));
}

export function openCheckout(
  draft: Draft,
  request: NewCheckout,
  items: Item[],
  {memberId, occurredAt, clientOpId}: OperationContext,
): void {
  if (items.length === 0) {
    return;
  }
  const {
    id,
    assigneeId,
    assigneeType,
    shootId = null,
    kitId = null,
    dueAt = null,
  } = request;
  const checkout = {
    id,
    itemIds: items.map(item => item.id),
    returnedItemIds: [],
    missingItemIds: [],
    assigneeId,
    assigneeType,
    shootId,
    kitId,
    dueAt,
    state: 'open' as const,
    createdBy: memberId,
    createdAt: occurredAt,
    closedAt: null,
    clientOpId,
  };
  draft.insertRecord('checkouts', checkout);
  for (const item of items) {
    draft.updateRecord('items', item.id, {
      status: 'checked_out',
      holderId: assigneeId,
      holderType: assigneeType,
      checkoutId: id,
    });
  }
  refreshKitState(draft, checkout);
}

/** Closes the lines of `itemIds` that are open on `checkoutId`, and frees those items. */
export function closeLines(
  draft: Draft,
  checkoutId: string,
  itemIds: readonly string[],
): void {
  const checkout = draft.getRecord('checkouts', checkoutId);
  const closedIds = new Set(
    itemIds.filter(
      itemId => draft.getRecord('items', itemId)?.checkoutId === checkoutId,
    ),
  );
  if (!checkout || closedIds.size === 0) {
    return;
  }

  for (const itemId of closedIds) {
    draft.updateRecord('items', itemId, {
      status: needsRepair(draft, itemId) ? 'in_repair' : 'available',
      holderId: null,
      holderType: null,
      checkoutId: null,
    });
  }
  const returnedItemIds = [
    ...new Set([...checkout.returnedItemIds, ...closedIds]),
  ];
  if (returnedItemIds.length < checkout.itemIds.length) {
    const missingItemIds = checkout.missingItemIds.filter(
      itemId => !closedIds.has(itemId),
    );
    draft.updateRecord('checkouts', checkoutId, {
      state: 'partial',
      returnedItemIds,
      missingItemIds,
    });
  } else {
    // The replica holds only open checkouts.
    draft.deleteRecord('checkouts', checkoutId);
    refreshKitState(draft, checkout);
  }
}
