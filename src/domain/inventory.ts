import {getCodeKeys, resolveScannedCode} from './codes';
import type {Collection} from './Collection';
import {createCountIndex, createGroupIndex, createSearchIndex} from './indexes';
import {type NfcLookup, resolveNfcTag} from './nfc';
import type {Item} from './records';

export const itemsByCodeKey = createGroupIndex<Item>(getCodeKeys);
export const itemsByNfcUid = createGroupIndex<Item>(item => item.nfcUid);
export const itemsByParentCase = createGroupIndex<Item>(
  item => item.parentCaseId,
);
export const itemsByHolder = createGroupIndex<Item>(item => item.holderId);

export const countItemsByStatus = createCountIndex<Item>(item => item.status);
export const countItemsByCategory = createCountIndex<Item>(
  item => item.category,
);
export const countItemsByLocation = createCountIndex<Item>(
  item => item.location,
);

/** Searches name, tag and serial. The results are sorted by name, then by tag. */
export const searchItems = createSearchIndex<Item>({
  getSearchText: item => `${item.name}\n${item.assetTag}\n${item.serial ?? ''}`,
});

function createItemLookup(items: Collection<Item>): NfcLookup<Item> {
  return {
    getItemById: id => items.get(id),
    getItemByCodeKey: key => itemsByCodeKey.find(items, key)[0],
    getItemByNfcUid: uid => itemsByNfcUid.find(items, uid)[0],
  };
}

export function findItemByCode(
  items: Collection<Item>,
  code: string,
): Item | undefined {
  return resolveScannedCode(code, createItemLookup(items));
}

export function findItemByNfcTag(
  items: Collection<Item>,
  tag: {uid: string; url: string | null},
): Item | undefined {
  return resolveNfcTag(tag, createItemLookup(items));
}
