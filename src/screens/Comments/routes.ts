import type {CommentParent} from '../../domain/comments';
import type {ScreenDefinition} from '../../navigation/types';
import {CommentEditScreen} from './CommentEditScreen';
import {CommentThreadScreen} from './CommentThreadScreen';

export type CommentsRoutes = {
  CommentThread: CommentParent;
  CommentEdit: {commentId: string};
};

export const COMMENTS_SCREENS: ScreenDefinition[] = [
  {
    name: 'CommentThread',
    getId: ({params}) => JSON.stringify(params),
    component: CommentThreadScreen,
    path: 'comments/:parentType/:parentId',
  },
  {
    name: 'CommentEdit',
    component: CommentEditScreen,
    path: 'edit-comment/:commentId',
  },
];
