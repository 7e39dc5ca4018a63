import {ProductionBuilder} from '../../test/factories/productions';
import {
  countDays,
  countShootsByDay,
  getDayNumber,
  getTravelTotal,
  listPastShoots,
  listTodaysShoots,
  listUpcomingShoots,
} from './shoots';

const TODAY = '2027-03-10';

function buildShoots() {
  const builder = new ProductionBuilder();
  builder.addShoot([], {
    name: 'Later',
    start: '2027-04-01',
    end: '2027-04-01',
    location: 'Zürich',
  });
  builder.addShoot([], {name: 'Ends today', start: '2027-03-08', end: TODAY});
  builder.addShoot([], {
    name: 'Starts today',
    start: TODAY,
    end: '2027-03-11',
    crewIds: ['mara'],
  });
  builder.addShoot([], {
    name: 'Last month',
    start: '2027-02-01',
    end: '2027-02-02',
  });
  builder.addShoot([], {
    name: 'Yesterday',
    start: '2027-03-09',
    end: '2027-03-09',
  });
  return builder.build().shoots;
}

const getNames = (shoots: {name: string}[]) => shoots.map(({name}) => name);

test.each([
  ['2027-03-01', '2027-03-01', 1],
  ['2027-03-13', '2027-03-29', 17],
  ['2028-02-28', '2028-03-01', 3],
])('%s to %s counts as %i days', (start, end, expectedCount) => {
  expect(countDays({start, end})).toBe(expectedCount);
});

test.each([
  ['2027-02-28', undefined],
  ['2027-03-01', 1],
  ['2027-03-03', 3],
  ['2027-03-04', undefined],
])('%s is day %s of a shoot from 1 to 3 March', (day, expectedNumber) => {
  expect(getDayNumber({start: '2027-03-01', end: '2027-03-03'}, day)).toBe(
    expectedNumber,
  );
});

test.each([
  ['85.00', '255.00'],
  ['0.10', '0.30'],
  ['999999999.99', '2999999999.97'],
])(
  'a travel rate of %s totals %s for three days',
  (travelRatePerDay, expectedTotal) => {
    expect(
      getTravelTotal({
        start: '2027-03-01',
        end: '2027-03-03',
        travelRatePerDay,
      }),
    ).toBe(expectedTotal);
  },
);

test('upcoming shoots include those that end today, the earliest first', () => {
  expect(getNames(listUpcomingShoots(buildShoots(), TODAY))).toEqual([
    'Ends today',
    'Starts today',
    'Later',
  ]);
});

test('past shoots come the latest first', () => {
  expect(getNames(listPastShoots(buildShoots(), TODAY))).toEqual([
    'Yesterday',
    'Last month',
  ]);
});

test('search matches the location without diacritics', () => {
  expect(getNames(listUpcomingShoots(buildShoots(), TODAY, 'zurich'))).toEqual([
    'Later',
  ]);
});

test("today's shoots start with the member's own", () => {
  expect(getNames(listTodaysShoots(buildShoots(), TODAY, 'mara'))).toEqual([
    'Starts today',
    'Ends today',
  ]);
});

test('a shoot counts only on its days inside the range', () => {
  const shoots = [
    {start: '1990-01-01', end: '2027-03-02'},
    {start: '2027-03-02', end: '2027-03-02'},
  ];

  const counts = countShootsByDay(shoots, {
    start: '2027-03-01',
    end: '2027-03-31',
  });

  expect(Object.fromEntries(counts)).toEqual({
    '2027-03-01': 1,
    '2027-03-02': 2,
  });
});
