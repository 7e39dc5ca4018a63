import {randomUUID} from 'node:crypto';
import {Collection} from './Collection';
import type {Item} from './records';
import {classifyItems, getExpectedItems, isCountable} from './stocktakes';

const BAY = {name: 'Bay 2', caseId: null};

function buildItem(fields: Partial<Item> = {}) {
  return {
    id: randomUUID(),
    location: 'Bay 2',
    status: 'available',
    parentCaseId: null,
    ...fields,
  } as Item;
}

test.each([
  [{}, true, 'found'],
  [{}, false, 'missing'],
  [{status: 'in_repair'}, false, 'missing'],
  [{status: 'checked_out'}, false, 'checkedOut'],
  [{status: 'checked_out'}, true, 'found'],
  [{location: 'Van'}, true, 'unexpected'],
  [{location: 'Van'}, false, undefined],
  [{status: 'retired'}, false, undefined],
  [{status: 'retired'}, true, 'unexpected'],
] as const)(
  'an item with %j, counted: %s, is %s',
  (fields, isCounted, expected) => {
    const item = buildItem(fields);
    const items = Collection.from([item]);

    const outcomes = classifyItems(
      items,
      getExpectedItems(items, BAY),
      isCounted ? [item.id] : [],
    );

    expect(outcomes.get(item.id)).toBe(expected);
  },
);

test('a counted item that was deleted since has no outcome', () => {
  expect(classifyItems(Collection.from(), [], [randomUUID()]).size).toBe(0);
});

test.each([
  ['Bay 2', 'Van', 2],
  ['Bay 2', 'Bay 2', 2],
  ['Van', 'Bay 2', 0],
  ['', 'Bay 2', 1],
])(
  'a case at "%s" around an item at "%s" makes Bay 2 expect %i',
  (caseLocation, location, expectedCount) => {
    const outerCase = buildItem({isCase: true, location: caseLocation});
    const item = buildItem({location, parentCaseId: outerCase.id});

    const expectedItems = getExpectedItems(
      Collection.from([outerCase, item]),
      BAY,
    );

    expect(expectedItems).toHaveLength(expectedCount);
  },
);

test('the case around the counted case cannot be counted', () => {
  const outerCase = buildItem({isCase: true});
  const pouch = buildItem({isCase: true, parentCaseId: outerCase.id});
  const scope = {name: 'Pouch', caseId: pouch.id};

  expect(
    isCountable(Collection.from([outerCase, pouch]), scope, outerCase.id),
  ).toBe(false);
});
