import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  LocalNotification,
  LocalNotifications,
} from '../../device/localNotifications';
import {getOpenItemIds} from '../../domain/checkouts';
import {createGroupIndex} from '../../domain/indexes';
import type {Checkout} from '../../domain/records';
import {useDataSelector, useDevice, useSession} from '../../hooks';

const ID_PREFIX = 'due-';
// iOS keeps 64 scheduled notifications, and Android 50.
const MAX_REMINDER_COUNT = 40;

const checkoutsByAssignee = createGroupIndex<Checkout>(
  checkout => checkout.assigneeId,
);

interface Reminder extends LocalNotification {
  dueTime: number;
}

async function replaceReminders(
  notifications: LocalNotifications,
  reminders: Reminder[],
): Promise<void> {
  for (const id of await notifications.getScheduledIds()) {
    if (
      id.startsWith(ID_PREFIX) &&
      !reminders.some(reminder => reminder.id === id)
    ) {
      await notifications.cancelNotification(id);
    }
  }
  if (reminders.length > 0 && (await notifications.requestPermission())) {
    for (const {dueTime, ...notification} of reminders) {
      await notifications.scheduleNotification(notification, new Date(dueTime));
    }
  }
}

/** Keeps one local reminder scheduled for the due time of each checkout that the member holds. */
export function useDueReminders(): void {
  const {t} = useTranslation();
  const {crashReporter, localNotifications} = useDevice();
  const {account, engine} = useSession();
  const checkouts = useDataSelector(data =>
    checkoutsByAssignee.find(data.checkouts, account.profile.id),
  );
  const lastUpdate = useRef(Promise.resolve());

  const reminders = useMemo(
    () =>
      checkouts.map((checkout): Reminder => {
        const itemIds = getOpenItemIds(checkout);
        const name = engine.getData().items.get(itemIds[0])?.name;
        return {
          id: ID_PREFIX + checkout.id,
          title: t('checkouts.reminder.title'),
          body: t('checkouts.reminder.body', {count: itemIds.length, name}),
          path: `checkouts/${checkout.id}`,
          dueTime: Date.parse(checkout.dueAt ?? ''),
        };
      }),
    [checkouts, engine, t],
  );

  useEffect(() => {
    const getUpcomingReminders = () =>
      reminders
        .filter(({dueTime}) => dueTime > Date.now())
        .sort((first, second) => first.dueTime - second.dueTime)
        .slice(0, MAX_REMINDER_COUNT);
    // Updates run one after another, so that an older one cannot undo a newer one.
    lastUpdate.current = lastUpdate.current
      .then(() => replaceReminders(localNotifications, getUpcomingReminders()))
      .catch(error => crashReporter.reportError(error));
  }, [crashReporter, localNotifications, reminders]);
}
