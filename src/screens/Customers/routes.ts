import {RouteName} from '../../navigation/routeNames';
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
  [RouteName.Customers]: undefined;
  [RouteName.CustomerDetail]: {customerId: string};
  [RouteName.CustomerEdit]:
    {customerId?: string; operationId?: string} | undefined;
};

export const CUSTOMERS_SCREENS: ScreenDefinition[] = [
  {
    name: RouteName.Customers,
    component: CustomersScreen,
    path: 'customers',
    isAdminOnly: true,
  },
  {
    name: RouteName.CustomerDetail,
    component: CustomerDetailScreen,
    path: 'customers/:customerId',
    isAdminOnly: true,
  },
  {
    name: RouteName.CustomerEdit,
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
