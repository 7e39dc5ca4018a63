import type {TFunction} from 'i18next';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {ItemRow} from '../../components';
import type {Item} from '../../domain/records';
import {useNow, useRecord} from '../../hooks';
import {formatDate} from '../../utils/dates';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

function describeDueDate(t: TFunction, dueAt: string, now: number): string {
  const dayCount = moment(dueAt)
    .startOf('day')
    .diff(moment(now).startOf('day'), 'days');
  const nearDay = NEAR_DAYS[dayCount + 1];
  return nearDay
    ? t(`crew.due.${nearDay}`)
    : t('crew.due.date', {date: formatDate(dueAt)});
}

/** An item that is out, with its due date in place of its holder. */
export function HeldItemRow({item}: {item: Item}) {
  const {t} = useTranslation();
  const now = useNow();
  const dueAt = useRecord('checkouts', item.checkoutId)?.dueAt;
  return (
    <ItemRow
      item={item}
      subtitle={[item.assetTag, dueAt && describeDueDate(t, dueAt, now)]}
    />
  );
}
