import type {Parcel} from '../../domain/parcels';
import {defineOperation} from './defineOperation';

export type NewParcel = Omit<Parcel, 'isLate' | 'createdAt'>;

export type ParcelFields = Omit<NewParcel, 'id'>;

export const createParcel = defineOperation<NewParcel>({
  type: 'parcel.create',
  collection: 'parcels',
  buildRequest: parcel => ({method: 'POST', path: '/parcels', body: parcel}),
  // The screens use isParcelLate, so `isLate` needs no prediction.
  apply: (draft, parcel, {occurredAt}) =>
    draft.insertRecord('parcels', {
      ...parcel,
      isLate: false,
      createdAt: occurredAt,
    }),
  getTitle: (t, _, name) => t('parcels.operations.create', {name}),
  getSubject: ({trackingNo}) => trackingNo,
  getCreatedIds: ({id}) => [id],
});

export const updateParcel = defineOperation<{
  parcelId: string;
  changes: Partial<ParcelFields>;
}>({
  type: 'parcel.update',
  collection: 'parcels',
  buildRequest: ({parcelId, changes}) => ({
    method: 'PUT',
    path: `/parcels/${parcelId}`,
    body: changes,
  }),
  apply(draft, {parcelId, changes}) {
    const parcel = draft.getRecord('parcels', parcelId);
    const edited = parcel && {...parcel, ...changes};
    if (edited && edited.transitFrom <= edited.transitTo) {
      draft.updateRecord('parcels', parcelId, changes);
    }
  },
  getTitle: (t, _, name) => t('parcels.operations.update', {name}),
  getSubject: ({parcelId}, data) => data.parcels.get(parcelId)?.trackingNo,
});

export const deleteParcel = defineOperation<{parcelId: string}>({
  type: 'parcel.delete',
  collection: 'parcels',
  buildRequest: ({parcelId}) => ({
    method: 'DELETE',
    path: `/parcels/${parcelId}`,
  }),
  apply: (draft, {parcelId}) => draft.deleteRecord('parcels', parcelId),
  getTitle: (t, _, name) => t('parcels.operations.delete', {name}),
  getSubject: ({parcelId}, data) => data.parcels.get(parcelId)?.trackingNo,
});
