import {applyIdListChange, type IdListChange} from '../../domain/idLists';
import {checkoutsByShoot} from '../../domain/kits';
import type {Collections} from '../../domain/records';
import type {Shoot} from '../../domain/shoots';
import type {Schemas} from '../../services/types';
import {closeLines} from '../effects/checkoutEffects';
import {detachShootRecords} from '../effects/collaborationEffects';
import {assignKit, unassignKit} from '../effects/kitEffects';
import {defineOperation} from './defineOperation';

type ShootChanges = Partial<Omit<Shoot, 'id' | 'crewIds' | 'kitIds'>>;

function getShootName(
  {shootId}: {shootId: string},
  data: Collections,
): string | undefined {
  return data.shoots.get(shootId)?.name;
}

export const createShoot = defineOperation<Shoot>({
  type: 'shoot.create',
  collection: 'shoots',
  buildRequest: shoot => ({method: 'POST', path: '/shoots', body: shoot}),
  apply(draft, shoot) {
    if (!draft.getRecord('shoots', shoot.id)) {
      draft.insertRecord('shoots', {...shoot, kitIds: []});
      shoot.kitIds.forEach(kitId => assignKit(draft, shoot.id, kitId));
    }
  },
  getTitle: (t, {name}) => t('shoots.operations.create', {name}),
  getCreatedIds: ({id}) => [id],
});

export const updateShoot = defineOperation<{
  shootId: string;
  changes: ShootChanges;
}>({
  type: 'shoot.update',
  collection: 'shoots',
  buildRequest: ({shootId, changes}) => ({
    method: 'PUT',
    path: `/shoots/${shootId}`,
    body: changes,
  }),
  apply: (draft, {shootId, changes}) =>
    draft.updateRecord('shoots', shootId, changes),
  getTitle: (t, _, name) => t('shoots.operations.update', {name}),
  getSubject: getShootName,
});

export const changeShootCrew = defineOperation<{
  shootId: string;
  change: IdListChange;
}>({
  type: 'shoot.changeCrew',
  collection: 'shoots',
  buildRequest: ({shootId, change}) => ({
    method: 'POST',
    path: `/shoots/${shootId}/crew`,
    body: change,
  }),
  apply(draft, {shootId, change}) {
    const crewIds = draft.getRecord('shoots', shootId)?.crewIds ?? [];
    draft.updateRecord('shoots', shootId, {
      crewIds: applyIdListChange(crewIds, change),
    });
  },
  getTitle: (t, _, name) => t('shoots.operations.changeCrew', {name}),
  getSubject: getShootName,
});

export const changeShootKits = defineOperation<{
  shootId: string;
  change: IdListChange;
}>({
  type: 'shoot.changeKits',
  collection: 'shoots',
  buildRequest: ({shootId, change}) => ({
    method: 'POST',
    path: `/shoots/${shootId}/kits`,
    body: change,
  }),
  apply(draft, {shootId, change}) {
    change.remove.forEach(kitId => unassignKit(draft, shootId, kitId));
    change.add.forEach(kitId => assignKit(draft, shootId, kitId));
  },
  getTitle: (t, _, name) => t('shoots.operations.changeKits', {name}),
  getSubject: getShootName,
});

export const deleteShoot = defineOperation<{shootId: string}>({
  type: 'shoot.delete',
  collection: 'shoots',
  buildRequest: ({shootId}) => ({method: 'DELETE', path: `/shoots/${shootId}`}),
  apply(draft, {shootId}) {
    for (const checkout of draft.findRecords(
      'checkouts',
      checkoutsByShoot,
      shootId,
    )) {
      draft.updateRecord('checkouts', checkout.id, {shootId: null});
    }
    draft
      .getRecord('shoots', shootId)
      ?.kitIds.forEach(kitId => unassignKit(draft, shootId, kitId));
    detachShootRecords(draft, shootId);
    draft.deleteRecord('shoots', shootId);
  },
  getTitle: (t, _, name) => t('shoots.operations.delete', {name}),
  getSubject: getShootName,
});

export const returnExtraGear = defineOperation<
  {shootId: string} & Schemas['ExtraGearReturn']
>({
  type: 'shoot.returnExtraGear',
  collection: 'checkouts',
  buildRequest: ({shootId, ...body}) => ({
    method: 'POST',
    path: `/shoots/${shootId}/extra-gear/return`,
    body,
  }),
  apply(draft, {checkouts}, {rejectedItemIds}) {
    for (const {checkoutId, itemIds} of checkouts) {
      closeLines(
        draft,
        checkoutId,
        itemIds.filter(itemId => !rejectedItemIds.has(itemId)),
      );
    }
  },
  getTitle: (t, _, name) => t('shoots.operations.returnExtraGear', {name}),
  getSubject: getShootName,
});
