import type {ScreenDefinition} from '../../navigation/types';

export type SalesRoutes = {
  Sales: undefined;
};

export const SALES_SCREENS: ScreenDefinition[] = [];
