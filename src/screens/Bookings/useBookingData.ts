import {useMemo} from 'react';
import type {BookingData} from '../../domain/bookings';
import {useCollection} from '../../hooks';

export function useBookingData(): BookingData {
  const items = useCollection('items');
  const kits = useCollection('kits');
  const shootKits = useCollection('shootKits');
  const shoots = useCollection('shoots');
  const bookings = useCollection('bookings');
  return useMemo(
    () => ({items, kits, shootKits, shoots, bookings}),
    [items, kits, shootKits, shoots, bookings],
  );
}
