import {hasLineConflict, mergeLines} from './lineEdits';
import type {PricedLine} from './totals';

function buildLine(label: string, fields = {}): PricedLine {
  return {itemId: null, label, qty: 1, unitPrice: '10.00', days: 1, ...fields};
}

const PREP = buildLine('Prep');
const DOUBLE_PREP = buildLine('Prep', {qty: 2});
const TRIPLE_PREP = buildLine('Prep', {qty: 3});
const VAN = buildLine('Van');
const FUEL = buildLine('Fuel');
const CAMERA = buildLine('Camera', {itemId: 'first'});

describe('hasLineConflict', () => {
  const edit = {baseLines: [CAMERA], lines: [CAMERA, VAN]};

  test.each([
    ['the base lines', [CAMERA], false],
    ['the edited lines', [CAMERA, VAN], false],
    ['the base lines without a deleted item', [buildLine('Camera')], false],
    ['another item', [buildLine('Camera', {itemId: 'second'})], true],
    ['a further line', [CAMERA, FUEL], true],
  ])('with %s stored', (_, storedLines, expected) => {
    expect(hasLineConflict(edit, storedLines)).toBe(expected);
  });
});

describe('mergeLines', () => {
  test.each([
    ['keeps both additions', [PREP, VAN], [PREP, FUEL], [PREP, FUEL, VAN]],
    ['keeps an equal addition once', [PREP, VAN], [PREP, VAN], [PREP, VAN]],
    ['applies the removal of the edit', [], [PREP, FUEL], [FUEL]],
    ['keeps a stored removal', [PREP, VAN], [], [VAN]],
    ['keeps a stored change', [PREP, VAN], [DOUBLE_PREP], [DOUBLE_PREP, VAN]],
    [
      'keeps both versions of a line that both changed',
      [DOUBLE_PREP],
      [TRIPLE_PREP],
      [TRIPLE_PREP, DOUBLE_PREP],
    ],
  ])('%s', (_, lines, storedLines, expected) => {
    expect(mergeLines({baseLines: [PREP], lines}, storedLines)).toEqual(
      expected,
    );
  });
});
