import {itemsByParentCase} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import type {Schemas} from '../../services/types';
import type {Draft} from '../view/Draft';
import {defineOperation} from './defineOperation';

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

function unpackCase(draft: Draft, {id, parentCaseId}: Item): void {
  for (const child of draft.findRecords('items', itemsByParentCase, id)) {
    draft.updateRecord('items', child.id, {parentCaseId});
  }
}

export const createItem = defineOperation<Schemas['ItemCreate'] & {id: string}>(
  {
    type: 'item.create',
    collection: 'items',
    buildRequest: item => ({method: 'POST', path: '/items', body: item}),
    apply(draft, item, {occurredAt}) {
      draft.insertRecord('items', {
        ...ITEM_DEFAULTS,
        ...item,
        updatedAt: occurredAt,
      });
    },
    getTitle: (t, {name}) => t('inventory.operations.create', {name}),
    getSubject: ({name}) => name,
    getCreatedIds: ({id}) => [id],
  },
);

export const updateItem = defineOperation<{
  itemId: string;
  changes: Schemas['ItemUpdate'];
}>({
  type: 'item.update',
  collection: 'items',
  buildRequest: ({itemId, changes}) => ({
    method: 'PUT',
    path: `/items/${itemId}`,
    body: changes,
  }),
  apply(draft, {itemId, changes}) {
    const item = draft.updateRecord('items', itemId, changes);
    if (item && changes.isCase === false) {
      unpackCase(draft, item);
    }
  },
  getTitle: (t, _, name) => t('inventory.operations.update', {name}),
  getSubject: ({itemId}, data) => data.items.get(itemId)?.name,
});

export const deleteItem = defineOperation<{itemId: string}>({
  type: 'item.delete',
  collection: 'items',
  buildRequest: ({itemId}) => ({method: 'DELETE', path: `/items/${itemId}`}),
  apply(draft, {itemId}) {
    const item = draft.getRecord('items', itemId);
    if (item && item.status !== 'checked_out') {
      unpackCase(draft, item);
      draft.deleteRecord('items', itemId);
    }
  },
  getTitle: (t, _, name) => t('inventory.operations.delete', {name}),
  getSubject: ({itemId}, data) => data.items.get(itemId)?.name,
});
