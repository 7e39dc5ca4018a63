import type {TFunction} from 'i18next';
import moment from 'moment';
import {formatDate} from '../../utils/dates';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "due yesterday" or "due Fri 15 Jan", for the subtitle of a row. */
export function describeDueDate(
  t: TFunction,
  dueAt: string,
  now: number,
): string {
  const dayCount = moment(dueAt)
    .startOf('day')
    .diff(moment(now).startOf('day'), 'days');
  const nearDay = NEAR_DAYS[dayCount + 1];
  return nearDay
    ? t(`checkouts.due.${nearDay}`)
    : t('checkouts.due.date', {date: formatDate(dueAt)});
}
