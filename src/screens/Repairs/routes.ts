import type {ScreenDefinition} from '../../navigation/types';
import {RepairDetailScreen} from './RepairDetailScreen';
import {RepairEditScreen} from './RepairEditScreen';
import {RepairsScreen} from './RepairsScreen';
import {getRepairEditParams} from './ticketForm';

export type RepairsRoutes = {
  Repairs: undefined;
  RepairDetail: {ticketId: string};
  RepairEdit:
    {ticketId?: string; itemId?: string; operationId?: string} | undefined;
};

export const REPAIRS_SCREENS: ScreenDefinition[] = [
  {name: 'Repairs', component: RepairsScreen, path: 'repairs'},
  {
    name: 'RepairDetail',
    component: RepairDetailScreen,
    path: 'repairs/:ticketId',
  },
  {
    name: 'RepairEdit',
    component: RepairEditScreen,
    path: 'edit-repair/:ticketId?',
    getParamsToReopen: getRepairEditParams,
  },
];
