import {getDateInTimeZone} from '../utils/dates';
import {isParcelLate} from './parcels';

test.each([
  ['in_transit', '2027-03-01', false],
  ['in_transit', '2027-03-02', true],
  ['created', '2027-03-02', false],
  ['delivered', '2027-03-02', false],
  ['exception', '2027-03-02', false],
] as const)(
  'a parcel due 1 March with status %s on %s is late: %s',
  (status, today, expected) => {
    expect(isParcelLate({status, transitTo: '2027-03-01'}, today)).toBe(
      expected,
    );
  },
);

test('a parcel due 1 March is not late at 17:00 that day in a Los Angeles workspace', () => {
  const today = getDateInTimeZone(
    '2027-03-01T17:00:00-08:00',
    'America/Los_Angeles',
  );

  expect(
    isParcelLate({status: 'in_transit', transitTo: '2027-03-01'}, today),
  ).toBe(false);
});
