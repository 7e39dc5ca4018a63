import type {CommentParent} from '../../domain/comments';
import type {ScreenDefinition} from '../../navigation/types';
import {CommentEditScreen} from '../Comments/CommentEditScreen';
import {CommentThreadScreen} from '../Comments/CommentThreadScreen';
import {NotificationsScreen} from './NotificationsScreen';

export type NotificationsRoutes = {
  Notifications: undefined;
  CommentThread: CommentParent;
  CommentEdit: {commentId: string};
};

export const NOTIFICATIONS_SCREENS: ScreenDefinition[] = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
  },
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
