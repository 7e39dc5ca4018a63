import type {TFunction} from 'i18next';
import {object} from 'yup';
import type {Schemas} from '../../services/types';
import {trimToNull} from '../../utils/forms';
import {
  buildOptionalEmail,
  buildOptionalText,
  buildRequiredText,
} from '../../utils/validation';

const MAX_PHONE_LENGTH = 50;

type OutsideCrewFormValues = ReturnType<typeof toFormValues>;

export function toFormValues(person: Schemas['OutsideCrewUpdate']) {
  return {
    name: person.name ?? '',
    jobTitle: person.jobTitle ?? '',
    company: person.company ?? '',
    phone: person.phone ?? '',
    email: person.email ?? '',
  };
}

export function toOutsideCrewFields(values: OutsideCrewFormValues) {
  return {
    name: values.name.trim(),
    jobTitle: trimToNull(values.jobTitle),
    company: trimToNull(values.company),
    phone: trimToNull(values.phone),
    email: trimToNull(values.email.toLowerCase()),
  };
}

export function buildOutsideCrewSchema(t: TFunction) {
  return object({
    name: buildRequiredText(t),
    jobTitle: buildOptionalText(t),
    company: buildOptionalText(t),
    phone: buildOptionalText(t, MAX_PHONE_LENGTH),
    email: buildOptionalEmail(t),
  });
}
