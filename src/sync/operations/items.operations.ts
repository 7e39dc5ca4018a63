import type {Schemas} from '../../services/types';
import {closeLines} from '../effects/checkoutEffects';
import {
  canPackItems,
  getItemName,
  insertItem,
  type NewItem,
  removeItem,
  unpackCase,
} from '../effects/itemEffects';
import {getUnheldStatus} from '../effects/repairEffects';
import {defineOperation} from './defineOperation';

export const createItem = defineOperation<NewItem>({
  type: 'item.create',
  collection: 'items',
  buildRequest: item => ({method: 'POST', path: '/items', body: item}),
  apply: (draft, item, {occurredAt}) => insertItem(draft, item, occurredAt),
  getTitle: (t, {name}) => t('inventory.operations.create', {name}),
  getSubject: ({name}) => name,
  getCreatedIds: ({id}) => [id],
});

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
    const parentCase = draft.getRecord('items', changes.parentCaseId);
    if (parentCase && !canPackItems(draft, parentCase.id, [itemId])) {
      return;
    }
    const item = draft.updateRecord('items', itemId, {
      ...changes,
      ...(changes.parentCaseId && !parentCase && {parentCaseId: null}),
    });
    if (item && changes.isCase === false) {
      unpackCase(draft, item);
    }
  },
  getTitle: (t, _, name) => t('inventory.operations.update', {name}),
  getSubject: getItemName,
});

export const deleteItem = defineOperation<{itemId: string}>({
  type: 'item.delete',
  collection: 'items',
  buildRequest: ({itemId}) => ({method: 'DELETE', path: `/items/${itemId}`}),
  apply(draft, {itemId}) {
    const item = draft.getRecord('items', itemId);
    if (item && item.status !== 'checked_out') {
      removeItem(draft, item);
    }
  },
  getTitle: (t, _, name) => t('inventory.operations.delete', {name}),
  getSubject: getItemName,
});

export const createItemCopies = defineOperation<{
  itemId: string;
  copies: {id: string; assetTag: string}[];
}>({
  type: 'item.createCopies',
  collection: 'items',
  buildRequest: ({itemId, copies}) => ({
    method: 'POST',
    path: `/items/${itemId}/copies`,
    body: {copies},
  }),
  apply(draft, {itemId, copies}, {occurredAt}) {
    const source = draft.getRecord('items', itemId);
    if (!source) {
      return;
    }
    const productFields = {
      name: source.name,
      category: source.category,
      location: source.location,
      photoUrl: source.photoUrl,
      isCase: source.isCase,
      dayRate: source.dayRate,
      replacementValue: source.replacementValue,
      weightGrams: source.weightGrams,
      originCountry: source.originCountry,
    };
    copies.forEach(copy =>
      insertItem(draft, {...productFields, ...copy}, occurredAt),
    );
  },
  getTitle: (t, {copies}, name) =>
    t('inventory.operations.createCopies', {name, count: copies.length}),
  getSubject: getItemName,
  getCreatedIds: ({copies}) => copies.map(({id}) => id),
});

export const retireItem = defineOperation<{itemId: string}>({
  type: 'item.retire',
  collection: 'items',
  buildRequest: ({itemId}) => ({
    method: 'POST',
    path: `/items/${itemId}/retire`,
  }),
  apply(draft, {itemId}, {memberId}) {
    const checkout = draft.getRecord(
      'checkouts',
      draft.getRecord('items', itemId)?.checkoutId,
    );
    if (checkout) {
      const isAdmin = draft.getRecord('members', memberId)?.role === 'admin';
      if (!isAdmin || !checkout.missingItemIds.includes(itemId)) {
        return;
      }
      closeLines(draft, checkout.id, [itemId]);
    }
    draft.updateRecord('items', itemId, {status: 'retired'});
  },
  getTitle: (t, _, name) => t('inventory.operations.retire', {name}),
  getSubject: getItemName,
});

export const restoreItem = defineOperation<{itemId: string}>({
  type: 'item.restore',
  collection: 'items',
  buildRequest: ({itemId}) => ({
    method: 'POST',
    path: `/items/${itemId}/restore`,
  }),
  apply(draft, {itemId}) {
    if (draft.getRecord('items', itemId)?.status === 'retired') {
      draft.updateRecord('items', itemId, {
        status: getUnheldStatus(draft, itemId),
      });
    }
  },
  getTitle: (t, _, name) => t('inventory.operations.restore', {name}),
  getSubject: getItemName,
});
