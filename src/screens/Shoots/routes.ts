import type {ScreenDefinition} from '../../navigation/types';
import {ExtraGearScreen} from './ExtraGearScreen';
import {ShootDetailScreen} from './ShootDetailScreen';
import {ShootEditScreen} from './ShootEditScreen';
import {getShootEditParams} from './shootForm';
import {ShootsScreen} from './ShootsScreen';

export type ShootsRoutes = {
  Shoots: undefined;
  ShootDetail: {shootId: string};
  /** `day` is the first day of a new shoot. */
  ShootEdit: {shootId?: string; day?: string; operationId?: string} | undefined;
  ExtraGear: {shootId: string};
};

export const SHOOTS_SCREENS: ScreenDefinition[] = [
  {name: 'Shoots', component: ShootsScreen, path: 'shoots'},
  {name: 'ShootDetail', component: ShootDetailScreen, path: 'shoots/:shootId'},
  {
    name: 'ShootEdit',
    component: ShootEditScreen,
    path: 'edit-shoot/:shootId?',
    getParamsToReopen: getShootEditParams,
  },
  {
    name: 'ExtraGear',
    component: ExtraGearScreen,
    path: 'shoots/:shootId/extra-gear',
  },
];
