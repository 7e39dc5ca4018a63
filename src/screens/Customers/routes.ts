import type {ScreenDefinition} from '../../navigation/types';
import {
  createCustomer,
  updateCustomer,
} from '../../sync/operations/customers.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerEditScreen} from './CustomerEditScreen';
import {CustomersScreen} from './CustomersScreen';

export type CustomersRoutes = {
  Customers: undefined;
  CustomerDetail: {customerId: string};
  CustomerEdit: {customerId?: string; operationId?: string} | undefined;
};

export const CUSTOMERS_SCREENS: ScreenDefinition[] = [
  {
    name: 'Customers',
    component: CustomersScreen,
    path: 'customers',
    isAdminOnly: true,
  },
  {
    name: 'CustomerDetail',
    component: CustomerDetailScreen,
    path: 'customers/:customerId',
    isAdminOnly: true,
  },
  {
    name: 'CustomerEdit',
    component: CustomerEditScreen,
    path: 'edit-customer/:customerId?',
    isAdminOnly: true,
    getParamsToReopen: createReopenParamsGetter(
      createCustomer,
      updateCustomer,
      'customerId',
    ),
  },
];
