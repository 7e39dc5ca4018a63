import Big from 'big.js';
import type {TFunction} from 'i18next';
import {array, object, string} from 'yup';
import {getIdListChange} from '../../domain/idLists';
import type {Shoot} from '../../domain/shoots';
import {
  isOperationOf,
  type OperationRequest,
} from '../../sync/operations/defineOperation';
import {
  changeShootCrew,
  changeShootKits,
  createShoot,
  updateShoot,
} from '../../sync/operations/shoots.operations';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {hasChanges, pickChanges} from '../../utils/forms';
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

/** Returns the requests that carry only what differs, so that a teammate's edits survive. */
export function buildEditRequests(
  original: Shoot,
  edited: Shoot,
): OperationRequest[] {
  const shootId = original.id;
  const {crewIds, kitIds, ...changes} = pickChanges(original, edited);
  const crewChange = crewIds && getIdListChange(original.crewIds, crewIds);
  const kitChange = kitIds && getIdListChange(original.kitIds, kitIds);
  // The two dates travel together: half of one range and half of another could be out of order.
  const dates =
    changes.start || changes.end ? {start: edited.start, end: edited.end} : {};

  return [
    hasChanges(changes) &&
      updateShoot({shootId, changes: {...changes, ...dates}}),
    crewChange && changeShootCrew({shootId, change: crewChange}),
    kitChange && changeShootKits({shootId, change: kitChange}),
  ].flatMap(request => request || []);
}

/** Returns what the user had entered for a rejected creation or edit. */
export function getRejectedInput(
  operation: PendingOp | undefined,
): Partial<Shoot> {
  if (isOperationOf(operation, createShoot)) {
    return operation.payload;
  }
  return isOperationOf(operation, updateShoot) ? operation.payload.changes : {};
}

export function getShootEditParams(operation: PendingOp) {
  if (isOperationOf(operation, updateShoot)) {
    return {operationId: operation.id, shootId: operation.payload.shootId};
  }
  return isOperationOf(operation, createShoot)
    ? {operationId: operation.id}
    : undefined;
}
