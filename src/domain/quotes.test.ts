import {
  applyRentalWindow,
  buildSaleLines,
  countRentalDays,
  formatQuoteNumber,
  getLineItemIds,
} from './quotes';

const GEAR_LINE = {
  itemId: 'light',
  label: 'Aputure 600d Pro',
  qty: 1,
  unitPrice: '50.00',
  days: 3,
};
const THREE_DAYS = {start: '2027-01-18', end: '2027-01-20'};
const FIVE_DAYS = {start: '2027-01-18', end: '2027-01-22'};

test.each([
  ['Sunday to Monday', '2027-01-17', '2027-01-18', 2],
  ['a single day', '2027-01-18', '2027-01-18', 1],
  ['a change to summer time', '2027-03-27', '2027-03-29', 3],
  ['no window', null, null, 1],
])('rental days for %s', (_name, start, end, expected) => {
  expect(countRentalDays({start, end})).toBe(expected);
});

test('a new window changes gear that was billed for the whole window', () => {
  const [line] = applyRentalWindow([GEAR_LINE], THREE_DAYS, FIVE_DAYS);

  expect(line.days).toBe(5);
});

test.each([
  ['gear with its own day count', {...GEAR_LINE, days: 2}],
  ['a custom line', {...GEAR_LINE, itemId: null}],
])('a new window keeps %s', (_name, line) => {
  expect(applyRentalWindow([line], THREE_DAYS, FIVE_DAYS)).toEqual([line]);
});

test('line item ids omit custom lines and repeats', () => {
  const lines = [GEAR_LINE, {...GEAR_LINE, itemId: null}, GEAR_LINE];

  expect(getLineItemIds(lines)).toEqual(['light']);
});

test.each([
  ['quote', 'light'],
  ['rental', null],
] as const)('the sale of a %s names the item %s', (kind, expected) => {
  expect(buildSaleLines({kind, lines: [GEAR_LINE]})).toEqual([
    {...GEAR_LINE, itemId: expected},
  ]);
});

test.each([
  [42, 'Q-0042'],
  [12345, 'Q-12345'],
])('quote number %d is shown as %s', (quoteNumber, expected) => {
  expect(formatQuoteNumber(quoteNumber)).toBe(expected);
});
