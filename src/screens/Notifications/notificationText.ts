import type {TFunction} from 'i18next';
import type {Notification} from '../../domain/notifications';
import type {Collections} from '../../domain/records';
import {getThreadSubject} from '../Comments/threadSubject';

export function getNotificationTitle(
  t: TFunction,
  data: Collections,
  {kind, actorId}: Notification,
): string {
  const name = data.members.get(actorId)?.name ?? t('notifications.teammate');
  return t(`notifications.kinds.${kind}`, {name});
}

/** Returns the name of the shoot, task or item in whose thread the member was mentioned. */
export function getNotificationSubject(
  data: Collections,
  {targetType, targetId}: Notification,
): string | undefined {
  return targetType === 'checkout'
    ? undefined
    : getThreadSubject(data, targetType, targetId);
}
