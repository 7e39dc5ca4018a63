import {itemsByParentCase} from '../../domain/inventory';
import {kitsByItem} from '../../domain/kits';
import {notesByItem} from '../../domain/notes';
import type {Collections, Item} from '../../domain/records';
import type {Schemas} from '../../services/types';
import type {Draft} from '../view/Draft';
import {removeTicket, ticketsByItem} from './repairEffects';

export type NewItem = Schemas['ItemCreate'] & {id: string};

const ITEM_DEFAULTS = {
  serial: null,
  category: '',
  location: '',
  codes: [],
  nfcUid: null,
  photoUrl: null,
  isCase: false,
  parentCaseId: null,
  dayRate: null,
  replacementValue: null,
  weightGrams: null,
  originCountry: null,
  status: 'available',
  holderId: null,
  holderType: null,
  checkoutId: null,
} satisfies Partial<Item>;

export function getItemName(
  {itemId}: {itemId: string},
  data: Collections,
): string | undefined {
  return data.items.get(itemId)?.name;
}

export function insertItem(
  draft: Draft,
  item: NewItem & Partial<Item>,
  updatedAt: string,
): void {
  draft.insertRecord('items', {
    ...ITEM_DEFAULTS,
    ...item,
    parentCaseId: draft.getRecord('items', item.parentCaseId)?.id ?? null,
    updatedAt,
  });
}

/** Returns whether `caseId` is a case that is neither one of `itemIds` nor inside one. */
export function canPackItems(
  draft: Draft,
  caseId: string,
  itemIds: readonly string[],
): boolean {
  const visitedIds = new Set(itemIds);
  const targetCase = draft.getRecord('items', caseId);
  let ancestor = targetCase;
  while (ancestor && !visitedIds.has(ancestor.id)) {
    visitedIds.add(ancestor.id);
    ancestor = draft.getRecord('items', ancestor.parentCaseId);
  }
  return !!targetCase?.isCase && !ancestor;
}

/** Moves the contents of a case to the case that holds it, or out of any case. */
export function unpackCase(draft: Draft, {id, parentCaseId}: Item): void {
  for (const child of draft.findRecords('items', itemsByParentCase, id)) {
    draft.updateRecord('items', child.id, {parentCaseId});
  }
}

export function removeItem(draft: Draft, item: Item): void {
  unpackCase(draft, item);
  for (const kit of draft.findRecords('kits', kitsByItem, item.id)) {
    draft.updateRecord('kits', kit.id, {
      itemIds: kit.itemIds.filter(id => id !== item.id),
    });
  }
  for (const note of draft.findRecords('notes', notesByItem, item.id)) {
    draft.deleteRecord('notes', note.id);
  }
  for (const ticket of draft.findRecords('tickets', ticketsByItem, item.id)) {
    removeTicket(draft, ticket.id);
  }
  draft.deleteRecord('items', item.id);
}
