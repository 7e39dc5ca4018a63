import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {ExtraGearScreen} from './ExtraGearScreen';
import {ShootDetailScreen} from './ShootDetailScreen';
import {ShootEditScreen} from './ShootEditScreen';
import {getShootEditParams} from './shootForm';
import {ShootsScreen} from './ShootsScreen';

export type ShootsRoutes = {
  [RouteName.Shoots]: undefined;
  [RouteName.ShootDetail]: {shootId: string};
  /** `day` is the first day of a new shoot. */
  [RouteName.ShootEdit]:
    {shootId?: string; day?: string; operationId?: string} | undefined;
  [RouteName.ExtraGear]: {shootId: string};
};

export const SHOOTS_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Shoots, component: ShootsScreen, path: 'shoots'},
  {
    name: RouteName.ShootDetail,
    component: ShootDetailScreen,
    path: 'shoots/:shootId',
  },
  {
    name: RouteName.ShootEdit,
    component: ShootEditScreen,
    path: 'edit-shoot/:shootId?',
    getParamsToReopen: getShootEditParams,
  },
  {
    name: RouteName.ExtraGear,
    component: ExtraGearScreen,
    path: 'shoots/:shootId/extra-gear',
  },
];
