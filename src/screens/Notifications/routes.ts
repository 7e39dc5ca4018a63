import type {ScreenDefinition} from '../../navigation/types';
import {NotificationsScreen} from './NotificationsScreen';

export type NotificationsRoutes = {
  Notifications: undefined;
};

export const NOTIFICATIONS_SCREENS: ScreenDefinition[] = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
  },
];
