import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {
  type Booking,
  type BookingQuery,
  findBookings,
} from '../../domain/bookings';
import {formatDateRange} from '../../utils/dates';
import {useBookingData} from './useBookingData';

const MAX_LINE_COUNT = 3;

function describeClash(
  t: TFunction,
  {items, shootName, start, end}: Booking,
): string {
  const otherCount = items.length - 1;
  const values = {
    item: items[0]?.name,
    count: otherCount,
    dates: formatDateRange(start, end),
    shoot: shootName,
  };
  const source = shootName === null ? 'rental' : 'shoot';
  return t(
    `bookings.clash.${source}.${otherCount > 0 ? 'several' : 'single'}`,
    values,
  );
}

/**
 * Names the bookings that overlap the use of `itemIds` from `start` to `end`, if there are any.
 * `itemIds` lists every item: use `expandCases` to include the contents of cases.
 */
export function BookingWarning({
  itemIds,
  start,
  end,
  excludedId,
}: BookingQuery) {
  const {t} = useTranslation();
  const data = useBookingData();
  const clashes = useMemo(
    () => findBookings(data, {itemIds, start, end, excludedId}),
    [data, itemIds, start, end, excludedId],
  );
  if (clashes.length === 0) {
    return null;
  }

  const lines = clashes
    .slice(0, MAX_LINE_COUNT)
    .map(clash => describeClash(t, clash));
  if (clashes.length > MAX_LINE_COUNT) {
    lines.push(
      t('bookings.clash.more', {count: clashes.length - MAX_LINE_COUNT}),
    );
  }
  return <Notice tone="warning" text={lines.join('\n')} />;
}
