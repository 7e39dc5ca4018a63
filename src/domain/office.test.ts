import {Collection} from './Collection';
import {type Customer, searchQuotes, searchWithCustomers} from './office';
import type {Quote} from './quotes';

const customers = Collection.from([
  {id: 'c1', name: 'Café Étoile'},
  {id: 'c2', name: 'Nordwind TV'},
] as Customer[]);

const quotes = Collection.from([
  {
    id: 'a1',
    number: 1,
    customerId: 'c1',
    createdAt: '2027-01-01T10:00:00Z',
    lines: [{label: 'Sony FX6'}],
  },
  {
    id: 'a2',
    number: 2,
    customerId: 'c2',
    createdAt: '2027-01-02T10:00:00Z',
    lines: [{label: 'Sony FX9'}],
  },
] as Quote[]);

test.each([
  ['', [2, 1]],
  ['etoile', [1]],
  ['q-0002', [2]],
  ['sony', [2, 1]],
  ['arri', []],
])('the query "%s" finds the quotes %j', (query, expected) => {
  const matches = searchWithCustomers(searchQuotes, quotes, customers, query);

  expect(matches.map(quote => quote.number)).toEqual(expected);
});
