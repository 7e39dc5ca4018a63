import type {Collections} from '../../domain/records';
import type {Task} from '../../domain/tasks';
import type {Schemas} from '../../services/types';
import {deleteThread} from '../effects/collaborationEffects';
import type {Draft} from '../view/Draft';
import {defineOperation} from './defineOperation';

function getTaskTitle(
  {taskId}: {taskId: string},
  data: Collections,
): string | undefined {
  return data.tasks.get(taskId)?.title;
}

/** The server drops a shoot or an assignee that was removed since the edit. */
function dropStaleReferences<Fields extends Partial<Task>>(
  draft: Draft,
  fields: Fields,
): Fields {
  const {shootId, assigneeId} = fields;
  const isShootStale = shootId && !draft.getRecord('shoots', shootId);
  const isAssigneeStale =
    assigneeId && !draft.getRecord('members', assigneeId)?.isActive;
  return {
    ...fields,
    ...(isShootStale && {shootId: null}),
    ...(isAssigneeStale && {assigneeId: null}),
  };
}

export const createTask = defineOperation<Schemas['TaskCreate'] & {id: string}>(
  {
    type: 'task.create',
    collection: 'tasks',
    buildRequest: body => ({method: 'POST', path: '/tasks', body}),
    apply(draft, task, {memberId, occurredAt}) {
      draft.insertRecord('tasks', {
        notes: null,
        dueAt: null,
        assigneeId: null,
        shootId: null,
        ...dropStaleReferences(draft, task),
        done: false,
        completedAt: null,
        createdBy: memberId,
        createdAt: occurredAt,
      });
    },
    getTitle: (t, {title}) => t('tasks.operations.create', {title}),
    getCreatedIds: ({id}) => [id],
  },
);

export const updateTask = defineOperation<{
  taskId: string;
  changes: Omit<Schemas['TaskUpdate'], 'done'>;
}>({
  type: 'task.update',
  collection: 'tasks',
  buildRequest: ({taskId, changes}) => ({
    method: 'PUT',
    path: `/tasks/${taskId}`,
    body: changes,
  }),
  apply(draft, {taskId, changes}) {
    draft.updateRecord('tasks', taskId, dropStaleReferences(draft, changes));
  },
  getTitle: (t, _, title) => t('tasks.operations.update', {title}),
  getSubject: getTaskTitle,
});

export const setTaskDone = defineOperation<{taskId: string; done: boolean}>({
  type: 'task.setDone',
  collection: 'tasks',
  buildRequest: ({taskId, done}) => ({
    method: 'PUT',
    path: `/tasks/${taskId}`,
    body: {done},
  }),
  apply(draft, {taskId, done}, {occurredAt}) {
    const completedAt =
      draft.getRecord('tasks', taskId)?.completedAt ?? occurredAt;
    draft.updateRecord('tasks', taskId, {
      done,
      completedAt: done ? completedAt : null,
    });
  },
  getTitle: (t, {done}, title) =>
    t(done ? 'tasks.operations.complete' : 'tasks.operations.reopen', {title}),
  getSubject: getTaskTitle,
});

export const deleteTask = defineOperation<{taskId: string}>({
  type: 'task.delete',
  collection: 'tasks',
  buildRequest: ({taskId}) => ({method: 'DELETE', path: `/tasks/${taskId}`}),
  apply(draft, {taskId}) {
    draft.deleteRecord('tasks', taskId);
    deleteThread(draft, taskId);
  },
  getTitle: (t, _, title) => t('tasks.operations.delete', {title}),
  getSubject: getTaskTitle,
});
