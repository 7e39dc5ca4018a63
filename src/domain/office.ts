import type {Schemas} from '../services/types';
import type {Collection} from './Collection';
import {createGroupIndex, createSearchIndex, type Search} from './indexes';
import type {Parcel} from './parcels';
import {formatQuoteNumber, type Quote, type Sale} from './quotes';

export type Customer = Schemas['CustomerPublic'];

export const quotesByCustomer = createGroupIndex<Quote>(
  quote => quote.customerId,
);
export const salesByCustomer = createGroupIndex<Sale>(sale => sale.customerId);
export const salesByQuote = createGroupIndex<Sale>(sale => sale.quoteId);

function joinLineLabels({lines}: Quote | Sale): string {
  return lines.map(line => line.label).join('\n');
}

/** The results are sorted by name. */
export const searchCustomers = createSearchIndex<Customer>({
  getSearchText: ({name, email, phone}) =>
    `${name}\n${email ?? ''}\n${phone ?? ''}`,
});

/** The results are sorted from oldest to newest, as are those of sales and parcels. */
export const searchQuotes = createSearchIndex<Quote>({
  getSearchText: quote =>
    `${formatQuoteNumber(quote.number)}\n${joinLineLabels(quote)}`,
  getSortKey: quote => quote.createdAt,
});

export const searchSales = createSearchIndex<Sale>({
  getSearchText: joinLineLabels,
  getSortKey: sale => sale.soldAt,
});

export const searchParcels = createSearchIndex<Parcel>({
  getSearchText: ({trackingNo, carrier, contents}) =>
    `${trackingNo}\n${carrier}\n${contents}`,
  getSortKey: parcel => parcel.transitTo,
});

/** Returns the records that match `query` themselves or by their customer, newest first. */
export function searchWithCustomers<PricedRecord extends Quote | Sale>(
  search: Search<PricedRecord>,
  records: Collection<PricedRecord>,
  customers: Collection<Customer>,
  query: string,
): PricedRecord[] {
  if (query.trim() === '') {
    return search(records).reverse();
  }
  const directMatches = new Set(search(records, query));
  const customerIds = new Set(
    searchCustomers(customers, query).map(({id}) => id),
  );
  return search(
    records,
    '',
    record => directMatches.has(record) || customerIds.has(record.customerId),
  ).reverse();
}
