import type {Schemas} from '../../../../src/services/types';
import {getErrorMessage, getApiError} from '../../api/errors';

export const FIELD_LABELS: Record<Schemas['ImportField'], string> = {
  name: 'Name',
  asset_tag: 'Asset tag',
  serial: 'Serial',
  codes: 'Barcode or label URL',
  category: 'Category',
  location: 'Location',
  case: 'In case',
  is_case: 'Is a case',
  kit: 'Kit',
  quantity: 'Quantity',
  quantity_unit: 'Quantity unit',
  replacement_value: 'Replacement value',
  day_rate: 'Day rate',
  weight: 'Weight',
  origin_country: 'Country of origin',
  manufacturer: 'Manufacturer',
  model: 'Model',
  purchase_date: 'Purchase date',
  notes: 'Note',
  status: 'Status',
  holder_name: 'Holder',
  holder_first_name: 'Holder’s first name',
  holder_last_name: 'Holder’s last name',
  holder_email: 'Holder’s e-mail',
  holder_type: 'Checkout type',
  checkout_location: 'Checked out to location',
  due_date: 'Due back',
  nfc_uid: 'NFC sticker ID',
  item_id: 'Kitcall ID',
};

export const ENCODING_LABELS: Record<Schemas['TextEncoding'], string> = {
  utf_8: 'Unicode (UTF-8)',
  utf_16_le: 'Unicode (UTF-16)',
  cp1252: 'Western (Windows)',
  mac_roman: 'Western (Mac)',
  cp850: 'Western (DOS)',
  cp1250: 'Central European',
  cp1251: 'Cyrillic',
  cp932: 'Japanese',
  gb18030: 'Chinese',
};

export const FILE_TOO_LARGE_MESSAGE =
  'This file is over 20 MB. Split it into smaller files.';

const ERROR_MESSAGES = {
  body_too_large: FILE_TOO_LARGE_MESSAGE,
  empty_file: 'This file has no rows.',
  file_too_large: 'This file is too large. Split it into files under 20 MB.',
  import_expired: 'This upload has expired. Choose the file again.',
  invalid_input: 'The file doesn’t have that row or sheet.',
  not_found: 'This upload has expired. Choose the file again.',
  preview_failed:
    'Kitcall couldn’t read this file. Save it as a new XLSX file and try again.',
  preview_timeout:
    'The server didn’t get to this file in time. Try again, and tell whoever runs your server if it keeps happening.',
  too_many_columns: 'This file has over 200 columns. Remove the spare ones.',
  too_many_rows: 'This file has over 50,000 rows. Split it into smaller files.',
  too_many_units:
    'One item per unit would make over 50,000 items. Keep quantities in a note instead.',
  unknown_encoding:
    'This file’s text can’t be read that way. Save it as “CSV UTF-8” or as XLSX.',
  unsupported_file:
    'This isn’t a CSV or XLSX file, or it has a password. Save it as XLSX and try again.',
};

export function getImportErrorMessage(error: unknown): string {
  const row =
    /^row \d+/.exec(getApiError(error)?.message ?? '')?.[0] ?? 'a row';
  return getErrorMessage(error, {
    ...ERROR_MESSAGES,
    malformed_csv: `A quotation mark in ${row} isn’t closed properly. Fix it, or save the file as XLSX.`,
  });
}

/** Returns the letters that a spreadsheet shows above a column: A to Z, then AA. */
function formatColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : formatColumnLetters(index / 26 - 1);
  return prefix + String.fromCharCode(65 + (Math.floor(index) % 26));
}

export function formatColumnName(
  columns: Schemas['ImportColumn'][],
  index: number,
): string {
  return columns[index]?.header || `Column ${formatColumnLetters(index)}`;
}
