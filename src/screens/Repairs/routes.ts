import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {RepairDetailScreen} from './RepairDetailScreen';
import {RepairEditScreen} from './RepairEditScreen';
import {RepairsScreen} from './RepairsScreen';
import {getRepairEditParams} from './ticketForm';

export type RepairsRoutes = {
  [RouteName.Repairs]: undefined;
  [RouteName.RepairDetail]: {ticketId: string};
  [RouteName.RepairEdit]:
    {ticketId?: string; itemId?: string; operationId?: string} | undefined;
};

export const REPAIRS_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Repairs, component: RepairsScreen, path: 'repairs'},
  {
    name: RouteName.RepairDetail,
    component: RepairDetailScreen,
    path: 'repairs/:ticketId',
  },
  {
    name: RouteName.RepairEdit,
    component: RepairEditScreen,
    path: 'edit-repair/:ticketId?',
    getParamsToReopen: getRepairEditParams,
  },
];
