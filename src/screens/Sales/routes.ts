import type {ScreenDefinition} from '../../navigation/types';
import {createSale, updateSale} from '../../sync/operations/sales.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {SaleEditScreen} from './SaleEditScreen';
import {SalesScreen} from './SalesScreen';

export type SalesRoutes = {
  Sales: undefined;
  SaleEdit:
    | {
        saleId?: string;
        quoteId?: string;
        customerId?: string;
        operationId?: string;
      }
    | undefined;
};

export const SALES_SCREENS: ScreenDefinition[] = [
  {name: 'Sales', component: SalesScreen, path: 'sales', isAdminOnly: true},
  {
    name: 'SaleEdit',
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
