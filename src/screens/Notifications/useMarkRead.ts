import {useCallback} from 'react';
import type {Notification} from '../../domain/notifications';
import {useEnqueue} from '../../hooks';
import {markNotificationsRead} from '../../sync/operations/notifications.operations';

// The server's limit for one request.
const MAX_BATCH_SIZE = 1000;

/** Returns a function that marks the unread ones among `notifications` as read. */
export function useMarkRead(): (
  notifications: readonly Notification[],
) => Promise<void> {
  const enqueue = useEnqueue();
  return useCallback(
    async notifications => {
      const ids = notifications.flatMap(({id, readAt}) => (readAt ? [] : id));
      for (let index = 0; index < ids.length; index += MAX_BATCH_SIZE) {
        const notificationIds = ids.slice(index, index + MAX_BATCH_SIZE);
        await enqueue(markNotificationsRead({notificationIds}));
      }
    },
    [enqueue],
  );
}
