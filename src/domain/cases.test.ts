import {randomUUID} from 'node:crypto';
import {getCaseContents, getSortedCaseContents, wouldFormCycle} from './cases';
import {Collection} from './Collection';
import type {Item} from './records';

function buildItem(name: string, parent?: Item) {
  return {
    id: randomUUID(),
    name,
    assetTag: name,
    parentCaseId: parent?.id ?? null,
  } as Item;
}

const outerCase = buildItem('Case');
const pouch = buildItem('Pouch', outerCase);
const card = buildItem('Card', pouch);
const battery = buildItem('battery', outerCase);
const viewfinder = buildItem('Viewfinder', outerCase);
const items = Collection.from([
  outerCase,
  pouch,
  card,
  battery,
  viewfinder,
  buildItem('Tripod'),
]);

test('contents are sorted by name, with an inner case before its own contents', () => {
  expect(getSortedCaseContents(items, outerCase.id)).toEqual([
    battery,
    pouch,
    card,
    viewfinder,
  ]);
});

test('contents are finite while a queued edit forms a cycle', () => {
  const cyclicItems = items.applyChanges([
    {...outerCase, parentCaseId: pouch.id},
  ]);

  expect(getCaseContents(cyclicItems, outerCase.id)).toHaveLength(4);
});

test.each([
  ['a case in itself', outerCase, outerCase, true],
  ['a case in its own pouch', outerCase, pouch, true],
  ['a neighbour in the pouch', battery, pouch, false],
])('wouldFormCycle judges %s', (_description, item, target, expected) => {
  expect(wouldFormCycle(items, item.id, target.id)).toBe(expected);
});
