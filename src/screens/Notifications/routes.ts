import type {ScreenDefinition} from '../../navigation/types';

export type NotificationsRoutes = {
  Notifications: undefined;
};

export const NOTIFICATIONS_SCREENS: ScreenDefinition[] = [];
