import {v5 as deriveUuid} from 'uuid';
import {getCaseContents} from './cases';
import type {Collection} from './Collection';
import {createGroupIndex, createSearchIndex} from './indexes';
import type {Checkout, Collections, Item, RecordOf} from './records';
import {compareByStart, type Shoot} from './shoots';

export type Kit = RecordOf<'kits'>;
export type KitState = Kit['state'];
/** A kit's assignment to a shoot, and its state on that shoot. */
export type ShootKit = RecordOf<'shootKits'>;

export const MAX_KIT_ITEM_COUNT = 2000;

export const kitsByItem = createGroupIndex<Kit>(kit => kit.itemIds);
export const shootKitsByKit = createGroupIndex<ShootKit>(
  shootKit => shootKit.kitId,
);
export const shootKitsByShoot = createGroupIndex<ShootKit>(
  shootKit => shootKit.shootId,
);
export const checkoutsByKit = createGroupIndex<Checkout>(
  checkout => checkout.kitId,
);
export const checkoutsByShoot = createGroupIndex<Checkout>(
  checkout => checkout.shootId,
);

export const searchKits = createSearchIndex<Kit>({
  getSearchText: kit => kit.name,
});

/** Returns the id that the server gives the ShootKit, so that a kit can be assigned offline. */
export function deriveShootKitId(shootId: string, kitId: string): string {
  // The library refuses a string namespace with an unknown UUID version, which the API accepts.
  const namespace = Uint8Array.from(shootId.match(/[0-9a-f]{2}/g) ?? [], byte =>
    parseInt(byte, 16),
  );
  return deriveUuid(kitId, namespace);
}

function compareByName(first: Item, second: Item): number {
  const [firstKey, secondKey] = [
    `${first.name}\n${first.assetTag}`,
    `${second.name}\n${second.assetTag}`,
  ];
  return firstKey < secondKey ? -1 : Number(firstKey > secondKey);
}

/** Returns the items of `itemIds` that exist, each once, with each case followed by its contents. */
export function expandCases(
  items: Collection<Item>,
  itemIds: readonly string[],
): Item[] {
  const expandedItems = items
    .getMany(itemIds)
    .flatMap(item =>
      item.isCase
        ? [item, ...getCaseContents(items, item.id).sort(compareByName)]
        : item,
    );
  return [...new Set(expandedItems)];
}

/** Returns the shoots that the kit is assigned to and that have not ended, the earliest first. */
export function listKitShoots(
  data: Pick<Collections, 'shoots' | 'shootKits'>,
  kitId: string,
  today: string,
): Shoot[] {
  const shootIds = shootKitsByKit
    .find(data.shootKits, kitId)
    .map(({shootId}) => shootId);
  return data.shoots
    .getMany(shootIds)
    .filter(shoot => shoot.end >= today)
    .sort(compareByStart);
}
