import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {COLORS} from '../../theme/colors';
import type {
  LocalNotification,
  LocalNotifications,
} from '../localNotifications';
import {crashReporter} from './crashReporter';

const pressHandlers = new Set<(path: string) => void>();
/** The path of a tap that arrived before the app subscribed. */
let pendingPath: string | null = null;

function deliverPress(notification: Notification | undefined): void {
  const path = notification?.data?.path;
  if (typeof path !== 'string') {
    return;
  }
  pendingPath = pressHandlers.size === 0 ? path : null;
  pressHandlers.forEach(handler => handler(path));
}

async function handleEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    deliverPress(detail.notification);
  }
}

/** Must run in the entry point: Android delivers background events without mounting the app. */
export function listenForNotificationPresses(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(
      initial => deliverPress(initial?.notification),
      crashReporter.reportError,
    );
}

// Android renders notification text as HTML.
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function buildNotification({
  id,
  title,
  body,
  path,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'default',
    name: 'Kitcall',
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {path},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: COLORS.light.accent,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

export const localNotifications: LocalNotifications = {
  async requestPermission() {
    const {authorizationStatus} = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async isPermissionDenied() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.DENIED;
  },

  async showNotification(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },

  async scheduleNotification(notification, date) {
    await notifee.createTriggerNotification(
      await buildNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        // notifee rejects a timestamp that has passed.
        timestamp: Math.max(date.getTime(), Date.now() + 1000),
      },
    );
  },

  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: id => notifee.cancelNotification(id),

  onPress(handler) {
    pressHandlers.add(handler);
    const path = pendingPath;
    pendingPath = null;
    if (path !== null) {
      setTimeout(() => handler(path), 0);
    }
    return () => pressHandlers.delete(handler);
  },
};
