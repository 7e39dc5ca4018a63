import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {createSale, updateSale} from '../../sync/operations/sales.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {SaleEditScreen} from './SaleEditScreen';
import {SalesScreen} from './SalesScreen';

export type SalesRoutes = {
  [RouteName.Sales]: undefined;
  [RouteName.SaleEdit]:
    | {
        saleId?: string;
        quoteId?: string;
        customerId?: string;
        operationId?: string;
      }
    | undefined;
};

export const SALES_SCREENS: ScreenDefinition[] = [
  {
    name: RouteName.Sales,
    component: SalesScreen,
    path: 'sales',
    isAdminOnly: true,
  },
  {
    name: RouteName.SaleEdit,
    component: SaleEditScreen,
    path: 'edit-sale/:saleId?',
    isAdminOnly: true,
    getParamsToReopen: createReopenParamsGetter(
      createSale,
      updateSale,
      'saleId',
    ),
  },
];
