import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {
  createParcel,
  updateParcel,
} from '../../sync/operations/parcels.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {ParcelEditScreen} from './ParcelEditScreen';
import {ParcelsScreen} from './ParcelsScreen';

export type ParcelsRoutes = {
  [RouteName.Parcels]: undefined;
  [RouteName.ParcelEdit]: {parcelId?: string; operationId?: string} | undefined;
};

export const PARCELS_SCREENS: ScreenDefinition[] = [
  {
    name: RouteName.Parcels,
    component: ParcelsScreen,
    path: 'parcels',
    isAdminOnly: true,
  },
  {
    name: RouteName.ParcelEdit,
    component: ParcelEditScreen,
    path: 'edit-parcel/:parcelId?',
    isAdminOnly: true,
    getParamsToReopen: createReopenParamsGetter(
      createParcel,
      updateParcel,
      'parcelId',
    ),
  },
];
