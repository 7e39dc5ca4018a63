import {createGroupIndex} from './indexes';
import type {RecordOf} from './records';

export type Task = RecordOf<'tasks'>;

export const tasksByShoot = createGroupIndex<Task>(task => task.shootId);

export const TASK_FILTERS = ['mine', 'all', 'done'] as const;
export type TaskFilter = (typeof TASK_FILTERS)[number];

export const DUE_GROUPS = ['overdue', 'today', 'upcoming', 'undated'] as const;
type DueGroup = (typeof DUE_GROUPS)[number];

/** `mine` and `all` hold open tasks; `done` holds everyone's completed tasks. */
export function matchesTaskFilter(
  task: Task,
  filter: TaskFilter,
  memberId: string,
): boolean {
  switch (filter) {
    case 'mine':
      return !task.done && task.assigneeId === memberId;
    case 'all':
      return !task.done;
    case 'done':
      return task.done;
  }
}

function getSortTime(task: Task): number {
  if (task.done) {
    return -Date.parse(task.completedAt ?? task.createdAt);
  }
  return task.dueAt ? Date.parse(task.dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Sorts open tasks by due time with undated ones last, then completed tasks, latest first. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  return tasks
    .map(task => ({
      task,
      doneRank: task.done ? 1 : 0,
      sortTime: getSortTime(task),
      createdTime: Date.parse(task.createdAt),
    }))
    .sort(
      (a, b) =>
        a.doneRank - b.doneRank ||
        a.sortTime - b.sortTime ||
        a.createdTime - b.createdTime ||
        (a.task.id < b.task.id ? -1 : 1),
    )
    .map(({task}) => task);
}

export function isTaskOverdue(task: Task, nowMs: number): boolean {
  return !task.done && task.dueAt !== null && Date.parse(task.dueAt) < nowMs;
}

/** `endOfTodayMs` is the last millisecond of the current day. */
export function getDueGroup(
  dueAt: string | null,
  nowMs: number,
  endOfTodayMs: number,
): DueGroup {
  if (dueAt === null) {
    return 'undated';
  }
  const dueMs = Date.parse(dueAt);
  if (dueMs < nowMs) {
    return 'overdue';
  }
  return dueMs <= endOfTodayMs ? 'today' : 'upcoming';
}
