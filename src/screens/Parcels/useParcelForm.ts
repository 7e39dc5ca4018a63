import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Parcel} from '../../domain/parcels';
import {usePendingOp, useRecordForm} from '../../hooks';
import {
  createParcel,
  updateParcel,
} from '../../sync/operations/parcels.operations';
import {generateId} from '../../utils/ids';

import {getRejectedInput} from '../../utils/rejectedOperations';
import {
  applyTrackingNumber,
  buildParcelSchema,
  toParcelFields,
  toParcelValues,
} from './parcelForm';

export interface ParcelFormOptions {
  parcel: Parcel | undefined;
  operationId: string | undefined;
}

export function useParcelForm({parcel, operationId}: ParcelFormOptions) {
  const {t} = useTranslation();
  const input = {
    ...parcel,
    ...getRejectedInput(usePendingOp(operationId), createParcel, updateParcel),
  };
  const [parcelId] = useState(() => input.id ?? generateId());
  const recordForm = useRecordForm({
    storedValues: parcel && toParcelValues(parcel),
    initialValues: toParcelValues(input),
    validationSchema: buildParcelSchema(t),
    operationId,
    toFields: toParcelFields,
    buildCreation: fields => createParcel({id: parcelId, ...fields}),
    buildUpdate: changes => updateParcel({parcelId, changes}),
  });

  const changeTrackingNumber = (trackingNo: string) =>
    recordForm.form.setValues(values =>
      applyTrackingNumber(values, trackingNo),
    );

  return {...recordForm, parcelId, changeTrackingNumber};
}
