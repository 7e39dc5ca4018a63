import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {
  createTicket,
  updateTicket,
} from '../../sync/operations/repairs.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {RepairDetailScreen} from './RepairDetailScreen';
import {RepairEditScreen} from './RepairEditScreen';
import {RepairsScreen} from './RepairsScreen';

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
    getParamsToReopen: createReopenParamsGetter(
      createTicket,
      updateTicket,
      'ticketId',
    ),
  },
];
