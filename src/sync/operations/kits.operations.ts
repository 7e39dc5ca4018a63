import {applyIdListChange, type IdListChange} from '../../domain/idLists';
import {checkoutsByKit, type Kit, shootKitsByKit} from '../../domain/kits';
import type {Collections} from '../../domain/records';
import {unassignKit} from '../effects/kitEffects';
import {defineOperation} from './defineOperation';

function getKitName(
  {kitId}: {kitId: string},
  data: Collections,
): string | undefined {
  return data.kits.get(kitId)?.name;
}

export const createKit = defineOperation<Omit<Kit, 'state'>>({
  type: 'kit.create',
  collection: 'kits',
  buildRequest: kit => ({method: 'POST', path: '/kits', body: kit}),
  apply: (draft, kit) => draft.insertRecord('kits', {...kit, state: 'ready'}),
  getTitle: (t, {name}) => t('kits.operations.create', {name}),
  getCreatedIds: ({id}) => [id],
});

export const renameKit = defineOperation<{kitId: string; name: string}>({
  type: 'kit.rename',
  collection: 'kits',
  buildRequest: ({kitId, name}) => ({
    method: 'PUT',
    path: `/kits/${kitId}`,
    body: {name},
  }),
  apply: (draft, {kitId, name}) => draft.updateRecord('kits', kitId, {name}),
  getTitle: (t, {name}) => t('kits.operations.rename', {name}),
});

export const changeKitItems = defineOperation<{
  kitId: string;
  change: IdListChange;
}>({
  type: 'kit.changeItems',
  collection: 'kits',
  buildRequest: ({kitId, change}) => ({
    method: 'POST',
    path: `/kits/${kitId}/items`,
    body: change,
  }),
  apply(draft, {kitId, change}) {
    const itemIds = draft.getRecord('kits', kitId)?.itemIds ?? [];
    draft.updateRecord('kits', kitId, {
      itemIds: applyIdListChange(itemIds, change),
    });
  },
  getTitle: (t, _, name) => t('kits.operations.changeItems', {name}),
  getSubject: getKitName,
});

export const deleteKit = defineOperation<{kitId: string}>({
  type: 'kit.delete',
  collection: 'kits',
  buildRequest: ({kitId}) => ({method: 'DELETE', path: `/kits/${kitId}`}),
  apply(draft, {kitId}) {
    for (const pickup of draft.findRecords(
      'checkouts',
      checkoutsByKit,
      kitId,
    )) {
      draft.updateRecord('checkouts', pickup.id, {kitId: null});
    }
    for (const {shootId} of draft.findRecords(
      'shootKits',
      shootKitsByKit,
      kitId,
    )) {
      unassignKit(draft, shootId, kitId);
    }
    draft.deleteRecord('kits', kitId);
  },
  getTitle: (t, _, name) => t('kits.operations.delete', {name}),
  getSubject: getKitName,
});
