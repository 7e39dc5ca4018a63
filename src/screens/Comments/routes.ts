import type {CommentParent} from '../../domain/comments';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {CommentEditScreen} from './CommentEditScreen';
import {CommentThreadScreen} from './CommentThreadScreen';

export type CommentsRoutes = {
  [RouteName.CommentThread]: CommentParent;
  [RouteName.CommentEdit]: {commentId: string};
};

export const COMMENTS_SCREENS: ScreenDefinition[] = [
  {
    name: RouteName.CommentThread,
    getId: ({params}) => JSON.stringify(params),
    component: CommentThreadScreen,
    path: 'comments/:parentType/:parentId',
  },
  {
    name: RouteName.CommentEdit,
    component: CommentEditScreen,
    path: 'edit-comment/:commentId',
  },
];
