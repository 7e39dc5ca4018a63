import {
  getAddedItemIds,
  getLineItemIds,
  isAcceptedRental,
  type Quote,
  type Sale,
} from '../../domain/quotes';
import {computeTotals} from '../../domain/totals';
import type {Draft} from '../view/Draft';

/** Sets the total. A line whose item no longer exists becomes a custom line. */
function priceRecord<Unpriced extends Omit<Quote | Sale, 'total'>>(
  draft: Draft,
  record: Unpriced,
): Unpriced & {total: string} {
  const lines = record.lines.map(line => ({
    ...line,
    itemId: draft.getRecord('items', line.itemId)?.id ?? null,
  }));
  return {...record, lines, total: computeTotals(record).total};
}

function refreshBooking(draft: Draft, quote: Quote): void {
  const {id, start, end} = quote;
  const itemIds = getLineItemIds(quote.lines);
  if (isAcceptedRental(quote) && start && end && itemIds.length > 0) {
    const booking = {id, itemIds, start, end};
    draft.insertRecord('bookings', booking);
    draft.updateRecord('bookings', id, booking);
  } else {
    draft.deleteRecord('bookings', id);
  }
}

/** Stores a new or edited quote and its booking, unless the server would refuse it. */
export function saveQuote(draft: Draft, input: Omit<Quote, 'total'>): void {
  const {start, end} = input;
  const hasValidWindow = start && end ? start <= end : !isAcceptedRental(input);
  if (!hasValidWindow || !draft.getRecord('customers', input.customerId)) {
    return;
  }
  const quote = priceRecord(draft, input);
  draft.insertRecord('quotes', quote);
  draft.updateRecord('quotes', quote.id, quote);
  refreshBooking(draft, quote);
}

/** Stores a new or edited sale and retires its added items, unless the server would refuse it. */
export function saveSale(draft: Draft, input: Omit<Sale, 'total'>): void {
  const sale = priceRecord(draft, input);
  const soldItemIds = getAddedItemIds(
    sale.lines,
    draft.getRecord('sales', sale.id)?.lines ?? [],
  );
  const hasCheckedOutItem = soldItemIds.some(
    id => draft.getRecord('items', id)?.status === 'checked_out',
  );
  if (hasCheckedOutItem || !draft.getRecord('customers', sale.customerId)) {
    return;
  }
  draft.insertRecord('sales', sale);
  draft.updateRecord('sales', sale.id, sale);
  soldItemIds.forEach(id =>
    draft.updateRecord('items', id, {status: 'retired'}),
  );
}
