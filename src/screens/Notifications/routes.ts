import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {NotificationsScreen} from './NotificationsScreen';

export type NotificationsRoutes = {
  [RouteName.Notifications]: undefined;
};

export const NOTIFICATIONS_SCREENS: ScreenDefinition[] = [
  {
    name: RouteName.Notifications,
    component: NotificationsScreen,
    path: 'notifications',
  },
];
