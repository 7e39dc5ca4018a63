import type {Schemas} from '../services/types';
import {
  getDueGroup,
  isTaskOverdue,
  matchesTaskFilter,
  sortTasks,
} from './tasks';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const END_OF_TODAY_MS = Date.parse('2027-03-01T23:59:59.999Z');

function buildTask(
  id: string,
  fields: Partial<Schemas['TaskPublic']> = {},
): Schemas['TaskPublic'] {
  return {
    id,
    title: id,
    notes: null,
    dueAt: null,
    assigneeId: null,
    shootId: null,
    done: false,
    completedAt: null,
    createdBy: 'mara',
    createdAt: '2027-02-01T08:00:00Z',
    ...fields,
  };
}

function getSortedIds(...tasks: Schemas['TaskPublic'][]) {
  return sortTasks(tasks).map(task => task.id);
}

test.each([
  ['mine', ['own']],
  ['all', ['own', 'other', 'unassigned']],
  ['done', ['ownDone', 'otherDone']],
] as const)('the filter %s matches %j', (filter, expectedIds) => {
  const tasks = [
    buildTask('own', {assigneeId: 'mara'}),
    buildTask('other', {assigneeId: 'jon'}),
    buildTask('unassigned'),
    buildTask('ownDone', {assigneeId: 'mara', done: true}),
    buildTask('otherDone', {assigneeId: 'jon', done: true}),
  ];

  const matches = tasks.filter(task => matchesTaskFilter(task, filter, 'mara'));

  expect(matches.map(task => task.id)).toEqual(expectedIds);
});

describe('sortTasks', () => {
  test('sorts by due time across offsets, with undated tasks last', () => {
    const ids = getSortedIds(
      buildTask('undated'),
      buildTask('later', {dueAt: '2027-03-01T09:00:00Z'}),
      buildTask('earlier', {dueAt: '2027-03-01T10:00:00+02:00'}),
    );

    expect(ids).toEqual(['earlier', 'later', 'undated']);
  });

  test('keeps undated tasks in creation order', () => {
    const ids = getSortedIds(
      buildTask('newer', {createdAt: '2027-02-01T08:00:00.500Z'}),
      buildTask('older'),
    );

    expect(ids).toEqual(['older', 'newer']);
  });

  test('puts completed tasks after open ones, latest first', () => {
    const ids = getSortedIds(
      buildTask('first', {done: true, completedAt: '2027-02-02T08:00:00Z'}),
      buildTask('second', {done: true, completedAt: '2027-02-03T08:00:00Z'}),
      buildTask('open'),
    );

    expect(ids).toEqual(['open', 'second', 'first']);
  });
});

test.each([
  ['2027-03-01T11:59:59Z', 'overdue'],
  ['2027-03-01T12:00:00Z', 'today'],
  ['2027-03-01T23:59:59Z', 'today'],
  ['2027-03-02T00:00:00Z', 'upcoming'],
  [null, 'undated'],
])('a task due at %s is in the group %s', (dueAt, expectedGroup) => {
  expect(getDueGroup(dueAt, NOW_MS, END_OF_TODAY_MS)).toBe(expectedGroup);
});

test.each([
  [false, true],
  [true, false],
])('with done %s, a past task is overdue: %s', (done, expected) => {
  const task = buildTask('past', {done, dueAt: '2027-02-28T08:00:00Z'});

  expect(isTaskOverdue(task, NOW_MS)).toBe(expected);
});
