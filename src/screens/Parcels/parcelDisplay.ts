import type {ParcelState} from '../../domain/parcels';
import type {Tone} from '../../theme';

export const PARCEL_STATUSES = [
  'created',
  'in_transit',
  'delivered',
  'exception',
] as const;

export const PARCEL_STATE_TONES: Record<ParcelState, Tone> = {
  created: 'neutral',
  in_transit: 'info',
  delivered: 'success',
  exception: 'warning',
  late: 'danger',
};
