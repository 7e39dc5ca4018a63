import {runsByTarget} from '../../domain/checklists';
import {commentsByParent} from '../../domain/comments';
import {notificationsByTarget} from '../../domain/notifications';
import {tasksByShoot} from '../../domain/tasks';
import type {Draft} from '../view/Draft';

/** Deletes the comments of a parent that is being deleted, with their notifications. */
export function deleteThread(draft: Draft, parentId: string): void {
  draft
    .findRecords('comments', commentsByParent, parentId)
    .forEach(({id}) => draft.deleteRecord('comments', id));
  draft
    .findRecords('notifications', notificationsByTarget, parentId)
    .forEach(({id}) => draft.deleteRecord('notifications', id));
}

/** Deletes the thread and the checklists of a shoot that is being deleted. Its tasks stay. */
export function detachShootRecords(draft: Draft, shootId: string): void {
  deleteThread(draft, shootId);
  draft
    .findRecords('checklistRuns', runsByTarget, shootId)
    .forEach(({id}) => draft.deleteRecord('checklistRuns', id));
  draft
    .findRecords('tasks', tasksByShoot, shootId)
    .forEach(({id}) => draft.updateRecord('tasks', id, {shootId: null}));
}
