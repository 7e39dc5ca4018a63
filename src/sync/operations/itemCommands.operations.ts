import {MAX_CODE_COUNT, normalizeCode} from '../../domain/codes';
import {itemsByCodeKey, itemsByNfcUid} from '../../domain/inventory';
import {normalizeNfcUid} from '../../domain/nfc';
import {canPackItems, getItemName} from '../effects/itemEffects';
import {defineOperation} from './defineOperation';

export const addItemCode = defineOperation<{itemId: string; code: string}>({
  type: 'item.addCode',
  collection: 'items',
  buildRequest: ({itemId, code}) => ({
    method: 'POST',
    path: `/items/${itemId}/codes`,
    body: {code},
  }),
  apply(draft, {itemId, code}) {
    const item = draft.getRecord('items', itemId);
    const isUsed =
      draft.findRecords('items', itemsByCodeKey, normalizeCode(code)).length >
      0;
    if (item && !isUsed && item.codes.length < MAX_CODE_COUNT) {
      draft.updateRecord('items', itemId, {codes: [...item.codes, code]});
    }
  },
  getTitle: (t, _, name) => t('inventory.operations.addCode', {name}),
  getSubject: getItemName,
});

export const removeItemCode = defineOperation<{itemId: string; code: string}>({
  type: 'item.removeCode',
  collection: 'items',
  buildRequest: ({itemId, code}) => ({
    method: 'POST',
    path: `/items/${itemId}/codes/remove`,
    body: {code},
  }),
  apply(draft, {itemId, code}) {
    const codes = draft.getRecord('items', itemId)?.codes ?? [];
    draft.updateRecord('items', itemId, {
      codes: codes.filter(
        itemCode => normalizeCode(itemCode) !== normalizeCode(code),
      ),
    });
  },
  getTitle: (t, _, name) => t('inventory.operations.removeCode', {name}),
  getSubject: getItemName,
});

export const linkNfcTag = defineOperation<{itemId: string; uid: string}>({
  type: 'item.linkNfcTag',
  collection: 'items',
  buildRequest: ({itemId, uid}) => ({
    method: 'PUT',
    path: `/items/${itemId}/nfc-tag`,
    body: {uid},
  }),
  apply(draft, {itemId, uid}) {
    if (!draft.getRecord('items', itemId)) {
      return;
    }
    const nfcUid = normalizeNfcUid(uid);
    for (const previousItem of draft.findRecords(
      'items',
      itemsByNfcUid,
      nfcUid,
    )) {
      draft.updateRecord('items', previousItem.id, {nfcUid: null});
    }
    draft.updateRecord('items', itemId, {nfcUid});
  },
  getTitle: (t, _, name) => t('inventory.operations.linkNfcTag', {name}),
  getSubject: getItemName,
});

export const unlinkNfcTag = defineOperation<{itemId: string}>({
  type: 'item.unlinkNfcTag',
  collection: 'items',
  buildRequest: ({itemId}) => ({
    method: 'DELETE',
    path: `/items/${itemId}/nfc-tag`,
  }),
  apply: (draft, {itemId}) =>
    draft.updateRecord('items', itemId, {nfcUid: null}),
  getTitle: (t, _, name) => t('inventory.operations.unlinkNfcTag', {name}),
  getSubject: getItemName,
});

export const packItems = defineOperation<{caseId: string; itemIds: string[]}>({
  type: 'case.pack',
  collection: 'items',
  buildRequest: ({caseId, itemIds}) => ({
    method: 'POST',
    path: `/items/${caseId}/contents`,
    body: {addItemIds: itemIds},
  }),
  apply(draft, {caseId, itemIds}) {
    if (canPackItems(draft, caseId, itemIds)) {
      itemIds.forEach(itemId =>
        draft.updateRecord('items', itemId, {parentCaseId: caseId}),
      );
    }
  },
  getTitle: (t, {itemIds}, name) =>
    t('inventory.operations.pack', {name, count: itemIds.length}),
  getSubject: ({caseId}, data) => data.items.get(caseId)?.name,
});

export const unpackItems = defineOperation<{caseId: string; itemIds: string[]}>(
  {
    type: 'case.unpack',
    collection: 'items',
    buildRequest: ({caseId, itemIds}) => ({
      method: 'POST',
      path: `/items/${caseId}/contents`,
      body: {removeItemIds: itemIds},
    }),
    apply(draft, {caseId, itemIds}) {
      for (const itemId of itemIds) {
        if (draft.getRecord('items', itemId)?.parentCaseId === caseId) {
          draft.updateRecord('items', itemId, {parentCaseId: null});
        }
      }
    },
    getTitle: (t, {itemIds}, name) =>
      t('inventory.operations.unpack', {name, count: itemIds.length}),
    getSubject: ({caseId}, data) => data.items.get(caseId)?.name,
  },
);
