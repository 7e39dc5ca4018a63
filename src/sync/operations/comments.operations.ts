import {type Comment, PARENT_COLLECTIONS} from '../../domain/comments';
import {notificationsByTarget} from '../../domain/notifications';
import type {Draft} from '../view/Draft';
import {defineOperation} from './defineOperation';

type CommentContent = Pick<Comment, 'text' | 'mentionIds'>;

function filterMentionIds(
  draft: Draft,
  mentionIds: string[],
  authorId: string,
): string[] {
  return [...new Set(mentionIds)].filter(
    id => id !== authorId && draft.getRecord('members', id)?.isActive,
  );
}

export const createComment = defineOperation<
  Pick<Comment, 'id' | 'parentType' | 'parentId'> & CommentContent
>({
  type: 'comment.create',
  collection: 'comments',
  buildRequest: body => ({method: 'POST', path: '/comments', body}),
  apply(draft, comment, {memberId, occurredAt}) {
    const parentCollection = PARENT_COLLECTIONS[comment.parentType];
    if (draft.getRecord(parentCollection, comment.parentId)) {
      draft.insertRecord('comments', {
        ...comment,
        mentionIds: filterMentionIds(draft, comment.mentionIds, memberId),
        authorId: memberId,
        createdAt: occurredAt,
        editedAt: null,
      });
    }
  },
  getTitle: (t, {text}) => t('comments.operations.create', {text}),
  getCreatedIds: ({id}) => [id],
});

export const updateComment = defineOperation<
  {commentId: string} & CommentContent
>({
  type: 'comment.update',
  collection: 'comments',
  buildRequest: ({commentId, ...body}) => ({
    method: 'PUT',
    path: `/comments/${commentId}`,
    body,
  }),
  apply(draft, {commentId, text, mentionIds}, {memberId, occurredAt}) {
    draft.updateRecord('comments', commentId, {
      text,
      mentionIds: filterMentionIds(draft, mentionIds, memberId),
      editedAt: occurredAt,
    });
  },
  getTitle: (t, {text}) => t('comments.operations.update', {text}),
});

export const deleteComment = defineOperation<{commentId: string}>({
  type: 'comment.delete',
  collection: 'comments',
  buildRequest: ({commentId}) => ({
    method: 'DELETE',
    path: `/comments/${commentId}`,
  }),
  apply(draft, {commentId}) {
    const comment = draft.getRecord('comments', commentId);
    if (comment) {
      draft.deleteRecord('comments', commentId);
      draft
        .findRecords('notifications', notificationsByTarget, comment.parentId)
        .filter(notification => notification.commentId === commentId)
        .forEach(({id}) => draft.deleteRecord('notifications', id));
    }
  },
  getTitle: t => t('comments.operations.delete'),
});
