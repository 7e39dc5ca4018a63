import type {Schemas} from '../../services/types';
import {defineOperation} from './defineOperation';

export const markNotificationsRead = defineOperation<
  Schemas['NotificationReadRequest']
>({
  type: 'notification.markRead',
  collection: 'notifications',
  buildRequest: body => ({method: 'POST', path: '/notifications/read', body}),
  apply(draft, {notificationIds}, {occurredAt}) {
    for (const id of notificationIds) {
      if (draft.getRecord('notifications', id)?.readAt === null) {
        draft.updateRecord('notifications', id, {readAt: occurredAt});
      }
    }
  },
  getTitle: (t, {notificationIds}) =>
    t('notifications.operations.markRead', {count: notificationIds.length}),
});
