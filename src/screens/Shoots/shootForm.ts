import Big from 'big.js';
import type {TFunction} from 'i18next';
import {array, object, string} from 'yup';
import {getIdListChange} from '../../domain/idLists';
import type {DayRange, Shoot} from '../../domain/shoots';
import type {OperationRequest} from '../../sync/operations/defineOperation';
import {
  changeShootCrew,
  changeShootKits,
  createShoot,
  updateShoot,
} from '../../sync/operations/shoots.operations';
import {hasChanges} from '../../utils/forms';
import {formatDecimalInput, parseDecimalInput} from '../../utils/numbers';
import {
  buildOptionalDecimal,
  buildOptionalText,
  buildRequiredText,
} from '../../utils/validation';

// These limits are the server's.
const MAX_CREW_COUNT = 500;
const MAX_KIT_COUNT = 200;

export const CURRENCY_CODE = /^[A-Z]{3}$/i;

/** A shoot whose travel rate and currency are as typed. */
export type ShootFormValues = Shoot;

/** `dates` is one field, because the start of one edit could follow the end of another. */
type ShootFields = Omit<Shoot, keyof DayRange> & {dates: DayRange};

export function toFormValues(shoot: Shoot): ShootFormValues {
  const rate = shoot.travelRatePerDay;
  return {
    ...shoot,
    travelRatePerDay: Number(rate) === 0 ? '' : formatDecimalInput(rate),
  };
}

export function toShoot(values: ShootFormValues): Shoot {
  return {
    ...values,
    name: values.name.trim(),
    location: values.location.trim(),
    travelRatePerDay: new Big(
      parseDecimalInput(values.travelRatePerDay) ?? 0,
    ).toFixed(2),
    currency: values.currency.trim().toUpperCase(),
  };
}

export function buildShootSchema(t: TFunction) {
  return object({
    name: buildRequiredText(t),
    location: buildOptionalText(t),
    end: string().test(
      'order',
      t('validation.endBeforeStart'),
      (end = '', {parent}) => end >= parent.start,
    ),
    crewIds: array().max(
      MAX_CREW_COUNT,
      t('kits.tooMany', {max: MAX_CREW_COUNT}),
    ),
    kitIds: array().max(MAX_KIT_COUNT, t('kits.tooMany', {max: MAX_KIT_COUNT})),
    travelRatePerDay: buildOptionalDecimal(t),
    currency: buildRequiredText(t).matches(
      CURRENCY_CODE,
      t('shoots.fields.currencyError'),
    ),
  });
}

export function toShootFields(values: ShootFormValues): ShootFields {
  const {start, end, ...fields} = toShoot(values);
  return {...fields, dates: {start, end}};
}

export function buildShootCreation({
  dates,
  ...fields
}: ShootFields): OperationRequest {
  return createShoot({...fields, ...dates});
}

export function buildShootUpdate(
  {dates, crewIds, kitIds, ...otherChanges}: Partial<ShootFields>,
  baseFields: ShootFields,
): OperationRequest[] {
  const shootId = baseFields.id;
  const changes = {...otherChanges, ...dates};
  const crewChange = crewIds && getIdListChange(baseFields.crewIds, crewIds);
  const kitChange = kitIds && getIdListChange(baseFields.kitIds, kitIds);

  return [
    hasChanges(changes) && updateShoot({shootId, changes}),
    crewChange && changeShootCrew({shootId, change: crewChange}),
    kitChange && changeShootKits({shootId, change: kitChange}),
  ].flatMap(request => request || []);
}
