import type {ScreenDefinition} from '../../navigation/types';

export type CustomersRoutes = {
  Customers: undefined;
};

export const CUSTOMERS_SCREENS: ScreenDefinition[] = [];
