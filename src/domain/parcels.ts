import type {Schemas} from '../services/types';

/**
 * `today` is the date in the workspace's time zone. The server's `isLate` is not used,
 * because it does not advance while the phone is offline.
 */
export function isParcelLate(
  parcel: Pick<Schemas['ParcelPublic'], 'status' | 'transitTo'>,
  today: string,
): boolean {
  return parcel.status === 'in_transit' && parcel.transitTo < today;
}
