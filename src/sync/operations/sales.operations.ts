import {hasLineConflict, type LineEdit} from '../../domain/lineEdits';
import type {Sale} from '../../domain/quotes';
import type {Collections} from '../../domain/records';
import {saveSale} from '../effects/pricingEffects';
import {defineOperation} from './defineOperation';

export type NewSale = Omit<Sale, 'total'>;

export type SaleFields = Omit<NewSale, 'id' | 'currency' | 'quoteId'>;

function getCustomerName(
  {saleId}: {saleId: string},
  data: Collections,
): string | undefined {
  return data.customers.get(data.sales.get(saleId)?.customerId)?.name;
}

export const createSale = defineOperation<NewSale>({
  type: 'sale.create',
  collection: 'sales',
  buildRequest: sale => ({method: 'POST', path: '/sales', body: sale}),
  apply(draft, sale) {
    if (!draft.getRecord('sales', sale.id)) {
      saveSale(draft, {
        ...sale,
        quoteId: draft.getRecord('quotes', sale.quoteId)?.id ?? null,
      });
    }
  },
  getTitle: (t, _, name) => t('sales.operations.create', {name}),
  getSubject: ({customerId}, data) => data.customers.get(customerId)?.name,
  getCreatedIds: ({id}) => [id],
});

export const updateSale = defineOperation<{
  saleId: string;
  changes: Partial<SaleFields> & LineEdit;
}>({
  type: 'sale.update',
  collection: 'sales',
  buildRequest: ({saleId, changes}) => ({
    method: 'PUT',
    path: `/sales/${saleId}`,
    body: changes,
  }),
  apply(draft, {saleId, changes: {baseLines, ...changes}}) {
    const sale = draft.getRecord('sales', saleId);
    if (sale && !hasLineConflict({...changes, baseLines}, sale.lines)) {
      saveSale(draft, {...sale, ...changes});
    }
  },
  getTitle: (t, _, name) => t('sales.operations.update', {name}),
  getSubject: getCustomerName,
});

export const deleteSale = defineOperation<{saleId: string}>({
  type: 'sale.delete',
  collection: 'sales',
  buildRequest: ({saleId}) => ({method: 'DELETE', path: `/sales/${saleId}`}),
  apply: (draft, {saleId}) => draft.deleteRecord('sales', saleId),
  getTitle: (t, _, name) => t('sales.operations.delete', {name}),
  getSubject: getCustomerName,
});
