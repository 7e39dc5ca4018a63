import {getOpenItemIds} from './checkouts';
import {
  checkoutsByShoot,
  expandCases,
  type Kit,
  type KitState,
  shootKitsByShoot,
} from './kits';
import type {Collections, Item} from './records';
import type {Shoot} from './shoots';

export type KitData = Pick<
  Collections,
  'items' | 'checkouts' | 'kits' | 'shootKits'
>;

/** Where the items of a kit are, seen from one shoot. Each item is in exactly one list. */
export interface KitProgress {
  kit: Kit;
  state: KitState;
  /** Out for the shoot, including those that have left the kit since the pickup. */
  outItems: Item[];
  availableItems: Item[];
  /** Held for something else, in repair or retired. These stay behind at a pickup. */
  unavailableItems: Item[];
  itemCount: number;
  holderIds: string[];
}

export function getKitProgress(
  data: KitData,
  shootId: string,
  kit: Kit,
): KitProgress {
  const checkouts = checkoutsByShoot.find(data.checkouts, shootId);
  const pickups = checkouts.filter(checkout => checkout.kitId === kit.id);
  const assignment = shootKitsByShoot
    .find(data.shootKits, shootId)
    .find(({kitId}) => kitId === kit.id);
  // An item of an assigned kit can also go out for the shoot through the cart, without a pickup.
  const outCheckoutIds = new Set<string | null>(
    checkouts
      .filter(({kitId}) => kitId === kit.id || (assignment && kitId === null))
      .map(({id}) => id),
  );
  const items = [
    ...new Set([
      ...expandCases(data.items, kit.itemIds),
      ...data.items.getMany(pickups.flatMap(getOpenItemIds)),
    ]),
  ];
  const outItems = items.filter(item => outCheckoutIds.has(item.checkoutId));
  const otherItems = items.filter(item => !outCheckoutIds.has(item.checkoutId));

  return {
    kit,
    state: pickups.length > 0 ? 'picked_up' : (assignment?.state ?? 'ready'),
    outItems,
    availableItems: otherItems.filter(item => item.status === 'available'),
    unavailableItems: otherItems.filter(item => item.status !== 'available'),
    itemCount: items.length,
    holderIds: [...new Set(outItems.flatMap(item => item.holderId ?? []))],
  };
}

/** Returns the shoot's kits by name, with those that were unassigned but are still out for it. */
export function listKitProgress(data: KitData, shoot: Shoot): KitProgress[] {
  const pickedUpIds = checkoutsByShoot
    .find(data.checkouts, shoot.id)
    .flatMap(({kitId}) => kitId ?? []);
  return data.kits
    .getMany([...new Set([...shoot.kitIds, ...pickedUpIds])])
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(kit => getKitProgress(data, shoot.id, kit));
}

export type KitAction = 'pickUp' | 'return';

export function isActionPossible(
  progress: KitProgress,
  action: KitAction,
): boolean {
  return (
    (action === 'pickUp' ? progress.availableItems : progress.outItems).length >
    0
  );
}

/** Returns what the crew most likely does next: fetch a kit, or bring one back from the last day on. */
export function getNextKitAction(
  kits: readonly KitProgress[],
  shoot: Shoot,
  today: string,
): {action: KitAction; kit: Kit} | undefined {
  const readyKit = kits.find(
    progress =>
      progress.state === 'ready' && isActionPossible(progress, 'pickUp'),
  );
  if (readyKit && today <= shoot.end) {
    return {action: 'pickUp', kit: readyKit.kit};
  }
  const outKit = kits.find(progress => isActionPossible(progress, 'return'));
  return outKit && today >= shoot.end
    ? {action: 'return', kit: outKit.kit}
    : undefined;
}

/**
 * Returns, by name, what is out for `shoot`, did not go out in a kit pickup, and is in none of its kits.
 * An item that is flagged as missing is left out, because nobody can bring it back unseen.
 */
export function getExtraGear(data: KitData, shoot: Shoot): Item[] {
  const kitItemIds = data.kits
    .getMany(shoot.kitIds)
    .flatMap(kit => kit.itemIds);
  const kitItems = new Set(expandCases(data.items, kitItemIds));
  return checkoutsByShoot
    .find(data.checkouts, shoot.id)
    .filter(checkout => checkout.kitId === null)
    .flatMap(checkout => {
      const missingIds = new Set(checkout.missingItemIds);
      return data.items.getMany(
        getOpenItemIds(checkout).filter(itemId => !missingIds.has(itemId)),
      );
    })
    .filter(item => !kitItems.has(item))
    .sort(
      (first, second) =>
        first.name.localeCompare(second.name) ||
        first.assetTag.localeCompare(second.assetTag),
    );
}
