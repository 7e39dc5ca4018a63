import {type Cart, getAssigneeId} from '../../domain/cart';
import type {Item} from '../../domain/records';
import {
  createCheckout,
  handOverItems,
  returnItems,
} from '../../sync/operations/checkouts.operations';
import type {OperationRequest} from '../../sync/operations/defineOperation';
import {groupBy} from '../../utils/groupBy';
import {generateId} from '../../utils/ids';

const getIds = (items: Item[]): string[] => items.map(item => item.id);

/** Returns one checkout of the available items, and one handover for each previous holder. */
export function buildCheckoutRequests(
  cart: Cart,
  items: Item[],
  memberId: string,
): OperationRequest[] {
  const terms = {
    assigneeId: getAssigneeId(cart, memberId),
    assigneeType: cart.assignee?.type ?? 'member',
    shootId: cart.shootId,
    dueAt: cart.dueAt,
  };
  const availableIds = getIds(items.filter(item => item.holderId === null));
  const handovers = [...groupBy(items, item => item.holderId)].map(
    ([expectedHolderId, heldItems]) =>
      handOverItems({
        id: generateId(),
        itemIds: getIds(heldItems),
        expectedHolderId,
        ...terms,
      }),
  );
  return availableIds.length > 0
    ? [
        createCheckout({id: generateId(), itemIds: availableIds, ...terms}),
        ...handovers,
      ]
    : handovers;
}

/** Returns one return for each checkout. `defaultIssue` describes damage that has no text. */
export function buildReturnRequests(
  cart: Cart,
  items: Item[],
  defaultIssue: string,
): OperationRequest[] {
  const isMissing = ({id}: Item) =>
    cart.returnNotes[id]?.condition === 'missing';
  const isDamaged = ({id}: Item) =>
    cart.returnNotes[id]?.condition === 'damaged';

  return [...groupBy(items, item => item.checkoutId)].map(
    ([checkoutId, checkoutItems]) =>
      returnItems({
        checkoutId,
        itemIds: getIds(checkoutItems.filter(item => !isMissing(item))),
        missingItemIds: getIds(checkoutItems.filter(isMissing)),
        damageTickets: checkoutItems.filter(isDamaged).map(({id}) => ({
          id: generateId(),
          itemId: id,
          issue: cart.returnNotes[id]?.issue.trim() || defaultIssue,
        })),
      }),
  );
}
