import type {ScreenDefinition} from '../../navigation/types';
import {SaleEditScreen} from './SaleEditScreen';
import {getSaleEditParams} from './saleForm';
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
    getParamsToReopen: getSaleEditParams,
  },
];
