import type {ScreenDefinition} from '../../navigation/types';
import {ParcelEditScreen} from './ParcelEditScreen';
import {getParcelEditParams} from './parcelForm';
import {ParcelsScreen} from './ParcelsScreen';

export type ParcelsRoutes = {
  Parcels: undefined;
  ParcelEdit: {parcelId?: string; operationId?: string} | undefined;
};

export const PARCELS_SCREENS: ScreenDefinition[] = [
  {
    name: 'Parcels',
    component: ParcelsScreen,
    path: 'parcels',
    isAdminOnly: true,
  },
  {
    name: 'ParcelEdit',
    component: ParcelEditScreen,
    path: 'edit-parcel/:parcelId?',
    isAdminOnly: true,
    getParamsToReopen: getParcelEditParams,
  },
];
