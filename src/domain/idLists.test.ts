import * as fc from 'fast-check';
import {applyIdListChange, getIdListChange, toggleId} from './idLists';

const idList = fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd', 'e'));

test('the change between two lists turns the first into the second', async () => {
  await fc.assert(
    fc.property(idList, idList, (previousIds, nextIds) => {
      const change = getIdListChange(previousIds, nextIds) ?? {
        add: [],
        remove: [],
      };

      expect(applyIdListChange(previousIds, change).sort()).toEqual(
        [...nextIds].sort(),
      );
    }),
    {seed: 1},
  );
});

test('a change keeps an id that someone else added meanwhile', () => {
  const change = getIdListChange(['a', 'b'], ['b', 'c'])!;

  expect(applyIdListChange(['a', 'b', 'x'], change)).toEqual(['b', 'x', 'c']);
});

test('lists that differ only in order have no change', () => {
  expect(getIdListChange(['a', 'b'], ['b', 'a'])).toBeUndefined();
});

test.each([
  [['a'], ['a', 'b']],
  [['a', 'b'], ['a']],
])('toggling b turns %j into %j', (ids, expectedIds) => {
  expect(toggleId(ids, 'b')).toEqual(expectedIds);
});
