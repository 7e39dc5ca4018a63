import {getCaseContents} from './cases';
import type {Collection} from './Collection';
import type {Item, PersonType} from './records';

export type CartMode = 'checkout' | 'return';

export type ReturnCondition = 'undamaged' | 'damaged' | 'missing';

export interface Cart {
  mode: CartMode;
  /** What the user scanned or chose, newest first. A case stands for its contents too. */
  itemIds: string[];
  /** Contents of those cases that the user took out of the cart. */
  skippedItemIds: string[];
  /** The holder whom the user agreed to take an item over from, by item id. */
  expectedHolderIds: Record<string, string>;
  /** By item id. An item without a note comes back undamaged. */
  returnNotes: Record<string, {condition: ReturnCondition; issue: string}>;
  /** Null stands for the signed-in member. */
  assignee: {type: PersonType; id: string} | null;
  shootId: string | null;
  dueAt: string | null;
}

/** One scanned item, with what it brings into the cart. */
export interface CartEntry {
  item: Item;
  isIncluded: boolean;
  includedContents: Item[];
}

export interface CartPlan {
  entries: CartEntry[];
  /** Each item that goes out or comes back, once. */
  includedItems: Item[];
  /** What cannot go, with the scanned case that it is in. Its status is the reason. */
  excludedItems: {item: Item; parentCase?: Item}[];
}

export function getAssigneeId(cart: Cart, memberId: string): string {
  return cart.assignee?.id ?? memberId;
}

/** Works out what confirming `cart` would do, given the items as they are now. */
export function planCart(
  items: Collection<Item>,
  cart: Cart,
  memberId: string,
): CartPlan {
  const assigneeId = getAssigneeId(cart, memberId);
  const canGoOut = ({id, status, holderId}: Item) =>
    status === 'available' ||
    (holderId === cart.expectedHolderIds[id] && holderId !== assigneeId);

  const plan: CartPlan = {entries: [], includedItems: [], excludedItems: []};
  // An item that was scanned itself has its own entry, and is not repeated under its case.
  const handledIds = new Set([...cart.itemIds, ...cart.skippedItemIds]);

  for (const item of items.getMany(cart.itemIds)) {
    // A returned case does not bring back contents that someone else took out of it.
    const returnerId = item.holderId ?? memberId;
    const isIncluded =
      cart.mode === 'checkout' ? canGoOut(item) : item.holderId !== null;
    const includedContents: Item[] = [];
    if (!isIncluded) {
      plan.excludedItems.push({item});
    }

    for (const content of item.isCase ? getCaseContents(items, item.id) : []) {
      if (handledIds.has(content.id)) {
        continue;
      }
      handledIds.add(content.id);
      if (
        cart.mode === 'checkout'
          ? canGoOut(content)
          : content.holderId === returnerId
      ) {
        includedContents.push(content);
      } else if (cart.mode === 'checkout' || content.holderId !== null) {
        plan.excludedItems.push({item: content, parentCase: item});
      }
    }
    plan.entries.push({item, isIncluded, includedContents});
    plan.includedItems.push(...(isIncluded ? [item] : []), ...includedContents);
  }
  return plan;
}

/** Returns the expected holders for taking over `item` and the contents that its holder has. */
export function planTakeOver(
  items: Collection<Item>,
  item: Item,
): Cart['expectedHolderIds'] {
  const heldItems = [item, ...getCaseContents(items, item.id)].filter(
    ({holderId}) => holderId === item.holderId,
  );
  return Object.fromEntries(
    heldItems.flatMap(({id, holderId}) => (holderId ? [[id, holderId]] : [])),
  );
}
