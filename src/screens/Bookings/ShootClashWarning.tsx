import {useMemo} from 'react';
import {buildShootQuery} from '../../domain/bookings';
import type {Shoot} from '../../domain/shoots';
import {useToday} from '../../hooks';
import {BookingWarning} from './BookingWarning';
import {useBookingData} from './useBookingData';

/** Names the other bookings of a shoot's kits. The shoot does not have to be saved. */
export function ShootClashWarning({
  id,
  start,
  end,
  kitIds,
}: Pick<Shoot, 'id' | 'start' | 'end' | 'kitIds'>) {
  const data = useBookingData();
  const today = useToday();
  const query = useMemo(
    () => buildShootQuery(data, {id, start, end, kitIds}, today),
    [data, id, start, end, kitIds, today],
  );
  return query ? <BookingWarning {...query} /> : null;
}
