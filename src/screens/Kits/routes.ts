import type {KitAction} from '../../domain/kitProgress';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {KitEditScreen} from './KitEditScreen';
import {KitsScreen} from './KitsScreen';
import {ShootKitScreen} from './ShootKitScreen';
import {getKitEditParams} from './useKitForm';

export type KitsRoutes = {
  [RouteName.Kits]: undefined;
  /** `newId` is the id that a new kit gets. */
  [RouteName.KitEdit]:
    {kitId?: string; newId?: string; operationId?: string} | undefined;
  [RouteName.ShootKit]: {shootId: string; kitId: string; action?: KitAction};
};

export const KITS_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Kits, component: KitsScreen, path: 'kits'},
  {
    name: RouteName.KitEdit,
    component: KitEditScreen,
    path: 'edit-kit/:kitId?',
    getParamsToReopen: getKitEditParams,
  },
  {
    name: RouteName.ShootKit,
    component: ShootKitScreen,
    path: 'shoots/:shootId/kits/:kitId',
  },
];
