import {createGroupIndex} from './indexes';
import type {RecordOf} from './records';

export type ChecklistTemplate = RecordOf<'checklistTemplates'>;
export type ChecklistRun = RecordOf<'checklistRuns'>;
export type ChecklistTarget = Pick<ChecklistRun, 'targetType' | 'targetId'>;

export const runsByTarget = createGroupIndex<ChecklistRun>(run => run.targetId);

export const MAX_STEP_COUNT = 100;

/**
 * Applies the edit from `baseSteps` to `editedSteps` to the concurrently edited `storedSteps`.
 *
 * A step is identified by its text. The edit decides the order, and a step that was added
 * concurrently follows its stored predecessor. The server's merge_steps gives the same result.
 */
export function mergeSteps(
  baseSteps: readonly string[],
  editedSteps: readonly string[],
  storedSteps: readonly string[],
): string[] {
  const mergedSteps = editedSteps.filter(
    step => storedSteps.includes(step) || !baseSteps.includes(step),
  );
  let insertIndex = 0;
  for (const step of storedSteps) {
    if (mergedSteps.includes(step)) {
      insertIndex = mergedSteps.indexOf(step) + 1;
    } else if (!baseSteps.includes(step)) {
      mergedSteps.splice(insertIndex, 0, step);
      insertIndex += 1;
    }
  }
  // A template needs a step, also when each side removed those that the other kept.
  return mergedSteps.length > 0 ? mergedSteps : [...editedSteps];
}

export function moveStep<Step>(
  steps: readonly Step[],
  fromIndex: number,
  toIndex: number,
): Step[] {
  const movedSteps = [...steps];
  movedSteps.splice(
    Math.max(toIndex, 0),
    0,
    ...movedSteps.splice(fromIndex, 1),
  );
  return movedSteps;
}

/** Changes one step. A step that is already checked keeps the member who checked it. */
export function setStepChecked(
  run: ChecklistRun,
  stepIndex: number,
  isChecked: boolean,
  memberId: string,
): ChecklistRun {
  if (run.checked[stepIndex] === isChecked) {
    return run;
  }
  const checkedBy = [...run.checkedBy];
  checkedBy[stepIndex] = isChecked ? memberId : null;
  return {...run, checkedBy, checked: checkedBy.map(id => id !== null)};
}

export function countCheckedSteps(run: ChecklistRun): number {
  return run.checked.filter(Boolean).length;
}

export function isRunComplete(run: ChecklistRun): boolean {
  return run.checked.every(Boolean);
}
