import type {ScreenDefinition} from '../../navigation/types';

export type RepairsRoutes = {
  Repairs: undefined;
  RepairDetail: {ticketId: string};
};

export const REPAIRS_SCREENS: ScreenDefinition[] = [];
