import type {TFunction} from 'i18next';
import {object} from 'yup';
import type {Customer} from '../../domain/office';
import {trimToNull} from '../../utils/forms';
import {
  buildOptionalEmail,
  buildOptionalText,
  buildRequiredText,
  MAX_TEXT_LENGTH,
} from '../../utils/validation';

const MAX_PHONE_LENGTH = 50;
const MAX_ADDRESS_LENGTH = 500;

export function toCustomerValues(customer: Partial<Customer>) {
  return {
    name: customer.name ?? '',
    email: customer.email ?? '',
    phone: customer.phone ?? '',
    address: customer.address ?? '',
    notes: customer.notes ?? '',
  };
}

export function toCustomerFields(values: ReturnType<typeof toCustomerValues>) {
  return {
    name: values.name.trim(),
    email: trimToNull(values.email.toLowerCase()),
    phone: trimToNull(values.phone),
    address: trimToNull(values.address),
    notes: trimToNull(values.notes),
  };
}

export function buildCustomerSchema(t: TFunction) {
  return object({
    name: buildRequiredText(t),
    email: buildOptionalEmail(t),
    phone: buildOptionalText(t, MAX_PHONE_LENGTH),
    address: buildOptionalText(t, MAX_ADDRESS_LENGTH),
    notes: buildOptionalText(t, MAX_TEXT_LENGTH),
  });
}
