import type {Collection} from './Collection';
import {createGroupIndex} from './indexes';
import type {RecordOf} from './records';

export type Notification = RecordOf<'notifications'>;

export const notificationsByTarget = createGroupIndex<Notification>(
  notification => notification.targetId,
);

const notificationsByState = createGroupIndex<Notification>(notification =>
  notification.readAt ? 'read' : 'unread',
);

export function findUnreadNotifications(
  notifications: Collection<Notification>,
): readonly Notification[] {
  return notificationsByState.find(notifications, 'unread');
}

/** Returns the in-app path of the thread or the checkout that `notification` concerns. */
export function getNotificationPath({
  targetType,
  targetId,
}: Notification): string {
  return targetType === 'checkout'
    ? `checkouts/${targetId}`
    : `comments/${targetType}/${targetId}`;
}
