import {
  type Customer,
  quotesByCustomer,
  salesByCustomer,
} from '../../domain/office';
import type {Schemas} from '../../services/types';
import {defineOperation} from './defineOperation';

const CUSTOMER_DEFAULTS = {
  email: null,
  phone: null,
  address: null,
  notes: null,
} satisfies Partial<Customer>;

export const createCustomer = defineOperation<
  Schemas['CustomerCreate'] & {id: string}
>({
  type: 'customer.create',
  collection: 'customers',
  buildRequest: customer => ({
    method: 'POST',
    path: '/customers',
    body: customer,
  }),
  apply: (draft, customer) =>
    draft.insertRecord('customers', {...CUSTOMER_DEFAULTS, ...customer}),
  getTitle: (t, {name}) => t('customers.operations.create', {name}),
  getSubject: ({name}) => name,
  getCreatedIds: ({id}) => [id],
});

export const updateCustomer = defineOperation<{
  customerId: string;
  changes: Schemas['CustomerUpdate'];
}>({
  type: 'customer.update',
  collection: 'customers',
  buildRequest: ({customerId, changes}) => ({
    method: 'PUT',
    path: `/customers/${customerId}`,
    body: changes,
  }),
  apply: (draft, {customerId, changes}) =>
    draft.updateRecord('customers', customerId, changes),
  getTitle: (t, _, name) => t('customers.operations.update', {name}),
  getSubject: ({customerId}, data) => data.customers.get(customerId)?.name,
});

export const deleteCustomer = defineOperation<{customerId: string}>({
  type: 'customer.delete',
  collection: 'customers',
  buildRequest: ({customerId}) => ({
    method: 'DELETE',
    path: `/customers/${customerId}`,
  }),
  apply(draft, {customerId}) {
    const quotes = draft.findRecords('quotes', quotesByCustomer, customerId);
    const sales = draft.findRecords('sales', salesByCustomer, customerId);
    if (quotes.length === 0 && sales.length === 0) {
      draft.deleteRecord('customers', customerId);
    }
  },
  getTitle: (t, _, name) => t('customers.operations.delete', {name}),
  getSubject: ({customerId}, data) => data.customers.get(customerId)?.name,
});
