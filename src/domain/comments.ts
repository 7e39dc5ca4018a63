import {createGroupIndex} from './indexes';
import type {CollectionName, RecordOf} from './records';

export type Comment = RecordOf<'comments'>;
export type CommentParent = Pick<Comment, 'parentType' | 'parentId'>;

export const PARENT_COLLECTIONS = {
  shoot: 'shoots',
  task: 'tasks',
  ticket: 'tickets',
} as const satisfies Record<Comment['parentType'], CollectionName>;

export const commentsByParent = createGroupIndex<Comment>(
  comment => comment.parentId,
);
