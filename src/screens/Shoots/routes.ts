import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {
  createShoot,
  updateShoot,
} from '../../sync/operations/shoots.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {ExtraGearScreen} from './ExtraGearScreen';
import {ShootDetailScreen} from './ShootDetailScreen';
import {ShootEditScreen} from './ShootEditScreen';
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
    getParamsToReopen: createReopenParamsGetter(
      createShoot,
      updateShoot,
      'shootId',
    ),
  },
  {
    name: RouteName.ExtraGear,
    component: ExtraGearScreen,
    path: 'shoots/:shootId/extra-gear',
  },
];
