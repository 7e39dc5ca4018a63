import type {Schemas} from '../services/types';

export type Parcel = Schemas['ParcelPublic'];

/** A parcel's status, or `late` in its place. */
export type ParcelState = Parcel['status'] | 'late';

type ParcelProgress = Pick<Parcel, 'status' | 'transitTo'>;

/**
 * `today` is the date in the workspace's time zone. The server's `isLate` is not used,
 * because it does not advance while the phone is offline.
 */
export function isParcelLate(parcel: ParcelProgress, today: string): boolean {
  return parcel.status === 'in_transit' && parcel.transitTo < today;
}

export function getParcelState(
  parcel: ParcelProgress,
  today: string,
): ParcelState {
  return isParcelLate(parcel, today) ? 'late' : parcel.status;
}
