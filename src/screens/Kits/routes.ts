import type {KitAction} from '../../domain/kitProgress';
import type {ScreenDefinition} from '../../navigation/types';
import {KitEditScreen} from './KitEditScreen';
import {KitsScreen} from './KitsScreen';
import {ShootKitScreen} from './ShootKitScreen';
import {getKitEditParams} from './useKitForm';

export type KitsRoutes = {
  Kits: undefined;
  /** `newId` is the id that a new kit gets. */
  KitEdit: {kitId?: string; newId?: string; operationId?: string} | undefined;
  ShootKit: {shootId: string; kitId: string; action?: KitAction};
};

export const KITS_SCREENS: ScreenDefinition[] = [
  {name: 'Kits', component: KitsScreen, path: 'kits'},
  {
    name: 'KitEdit',
    component: KitEditScreen,
    path: 'edit-kit/:kitId?',
    getParamsToReopen: getKitEditParams,
  },
  {
    name: 'ShootKit',
    component: ShootKitScreen,
    path: 'shoots/:shootId/kits/:kitId',
  },
];
