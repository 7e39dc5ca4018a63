import {hasLineConflict, type LineEdit} from '../../domain/lineEdits';
import {type Quote, UNASSIGNED_NUMBER} from '../../domain/quotes';
import type {Collections} from '../../domain/records';
import {saveQuote} from '../effects/pricingEffects';
import {defineOperation} from './defineOperation';

export type NewQuote = Omit<Quote, 'number' | 'total' | 'createdAt'>;

export type QuoteFields = Omit<NewQuote, 'id' | 'currency'>;

function getCustomerName(
  {quoteId}: {quoteId: string},
  data: Collections,
): string | undefined {
  return data.customers.get(data.quotes.get(quoteId)?.customerId)?.name;
}

export const createQuote = defineOperation<NewQuote>({
  type: 'quote.create',
  collection: 'quotes',
  buildRequest: quote => ({method: 'POST', path: '/quotes', body: quote}),
  apply(draft, quote, {occurredAt}) {
    if (!draft.getRecord('quotes', quote.id)) {
      saveQuote(draft, {
        ...quote,
        number: UNASSIGNED_NUMBER,
        createdAt: occurredAt,
      });
    }
  },
  getTitle: (t, {kind}, name) => t(`quotes.operations.create.${kind}`, {name}),
  getSubject: ({customerId}, data) => data.customers.get(customerId)?.name,
  getCreatedIds: ({id}) => [id],
});

export const updateQuote = defineOperation<{
  quoteId: string;
  changes: Partial<QuoteFields> & LineEdit;
}>({
  type: 'quote.update',
  collection: 'quotes',
  buildRequest: ({quoteId, changes}) => ({
    method: 'PUT',
    path: `/quotes/${quoteId}`,
    body: changes,
  }),
  apply(draft, {quoteId, changes: {baseLines, ...changes}}) {
    const quote = draft.getRecord('quotes', quoteId);
    if (quote && !hasLineConflict({...changes, baseLines}, quote.lines)) {
      saveQuote(draft, {...quote, ...changes});
    }
  },
  getTitle: (t, _, name) => t('quotes.operations.update', {name}),
  getSubject: getCustomerName,
});

export const deleteQuote = defineOperation<{quoteId: string}>({
  type: 'quote.delete',
  collection: 'quotes',
  buildRequest: ({quoteId}) => ({method: 'DELETE', path: `/quotes/${quoteId}`}),
  apply(draft, {quoteId}) {
    draft.deleteRecord('quotes', quoteId);
    draft.deleteRecord('bookings', quoteId);
  },
  getTitle: (t, _, name) => t('quotes.operations.delete', {name}),
  getSubject: getCustomerName,
});
