import type {TFunction} from 'i18next';
import {object, string} from 'yup';
import {suggestCarrier} from '../../domain/carriers';
import type {Parcel} from '../../domain/parcels';
import {type ParcelFields} from '../../sync/operations/parcels.operations';
import {trimToNull} from '../../utils/forms';
import {
  buildOptionalEmail,
  buildOptionalText,
  buildRequiredText,
} from '../../utils/validation';

const MAX_TRACKING_NUMBER_LENGTH = 100;

type ParcelValues = ReturnType<typeof toParcelValues>;

export function toParcelValues(parcel: Partial<Parcel>) {
  return {
    trackingNo: parcel.trackingNo ?? '',
    carrier: parcel.carrier ?? '',
    contents: parcel.contents ?? '',
    direction: parcel.direction ?? 'out',
    transitFrom: parcel.transitFrom ?? '',
    transitTo: parcel.transitTo ?? '',
    status: parcel.status ?? 'created',
    notifyEmail: parcel.notifyEmail ?? '',
  };
}

export function toParcelFields(values: ParcelValues): ParcelFields {
  return {
    ...values,
    trackingNo: values.trackingNo.trim(),
    carrier: values.carrier.trim(),
    contents: values.contents.trim(),
    notifyEmail: trimToNull(values.notifyEmail.toLowerCase()),
  };
}

/** The carrier follows the suggestion for the number, unless the user entered another. */
export function applyTrackingNumber(
  values: ParcelValues,
  trackingNo: string,
): ParcelValues {
  const isSuggested =
    !values.carrier || values.carrier === suggestCarrier(values.trackingNo);
  const carrier = isSuggested
    ? (suggestCarrier(trackingNo) ?? '')
    : values.carrier;
  return {...values, trackingNo, carrier};
}

export function buildParcelSchema(t: TFunction) {
  return object({
    trackingNo: buildRequiredText(t, MAX_TRACKING_NUMBER_LENGTH),
    carrier: buildOptionalText(t),
    contents: buildOptionalText(t),
    transitTo: string()
      .required(t('parcels.windowRequired'))
      .test(
        'order',
        t('validation.endBeforeStart'),
        (end, {parent}) => !end || parent.transitFrom <= end,
      ),
    notifyEmail: buildOptionalEmail(t),
  });
}
