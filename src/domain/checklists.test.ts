import * as fc from 'fast-check';
import vectors from '../../test/vectors/checklist-steps.json';
import type {Schemas} from '../services/types';
import {mergeSteps, moveStep, setStepChecked} from './checklists';

const RUN: Schemas['ChecklistRunPublic'] = {
  id: 'run',
  templateId: 'template',
  targetType: 'shoot',
  targetId: 'shoot',
  name: 'Camera prep',
  steps: ['Clean', 'Format'],
  checked: [true, false],
  checkedBy: ['jon', null],
  createdBy: 'jon',
  createdAt: '2027-03-01T08:00:00Z',
};

describe('mergeSteps', () => {
  test.each(vectors)('$name', ({base, edited, stored, expected}) => {
    expect(mergeSteps(base, edited, stored)).toEqual(expected);
  });

  test('changes nothing when it is applied to its own result', async () => {
    const steps = fc.uniqueArray(fc.constantFrom(...'ABCDEF'), {minLength: 1});

    await fc.assert(
      fc.property(steps, steps, steps, (base, edited, stored) => {
        const merged = mergeSteps(base, edited, stored);

        expect(mergeSteps(base, edited, merged)).toEqual(merged);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

test.each([
  [0, 2, 'BCA'],
  [2, 0, 'CAB'],
  [1, -3, 'BAC'],
  [1, 9, 'ACB'],
])('moveStep from index %i to %i gives %s', (fromIndex, toIndex, expected) => {
  expect(moveStep([...'ABC'], fromIndex, toIndex).join('')).toBe(expected);
});

describe('setStepChecked', () => {
  test('keeps the other steps', () => {
    expect(setStepChecked(RUN, 1, true, 'mara')).toMatchObject({
      checked: [true, true],
      checkedBy: ['jon', 'mara'],
    });
  });

  test('keeps the member who checked the step first', () => {
    expect(setStepChecked(RUN, 0, true, 'mara')).toBe(RUN);
  });

  test('removes the member from an unchecked step', () => {
    expect(setStepChecked(RUN, 0, false, 'mara')).toMatchObject({
      checked: [false, false],
      checkedBy: [null, null],
    });
  });
});
