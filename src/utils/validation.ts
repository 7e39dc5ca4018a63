import type {TFunction} from 'i18next';
import {string, type StringSchema} from 'yup';
import {parseDecimalInput} from './numbers';

// These limits are the server's.
const MAX_LINE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5000;
const MAX_MONEY_AMOUNT = 999_999_999.99;
const MIN_PASSWORD_LENGTH = 8;

export function buildOptionalText(
  t: TFunction,
  maxLength = MAX_LINE_LENGTH,
): StringSchema {
  return string()
    .trim()
    .max(maxLength, t('validation.tooLong', {count: maxLength}));
}

export function buildRequiredText(
  t: TFunction,
  maxLength = MAX_LINE_LENGTH,
): StringSchema<string> {
  return buildOptionalText(t, maxLength).required(t('validation.required'));
}

export function buildOptionalEmail(t: TFunction): StringSchema {
  return buildOptionalText(t, 254).matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
    message: t('validation.email'),
    excludeEmptyString: true,
  });
}

export function buildNewPassword(t: TFunction): StringSchema<string> {
  return string()
    .required(t('validation.required'))
    .min(
      MIN_PASSWORD_LENGTH,
      t('validation.passwordTooShort', {count: MIN_PASSWORD_LENGTH}),
    )
    .max(MAX_LINE_LENGTH, t('validation.tooLong', {count: MAX_LINE_LENGTH}));
}

/** A typed amount from 0 to `max`. Read the valid value with parseDecimalInput. */
export function buildOptionalDecimal(
  t: TFunction,
  {max = MAX_MONEY_AMOUNT, maxFractionDigits = 2} = {},
): StringSchema {
  const parseAmount = (text = '') => parseDecimalInput(text, maxFractionDigits);
  return string()
    .trim()
    .test(
      'format',
      t('validation.decimal', {count: maxFractionDigits}),
      text => !text || parseAmount(text) !== null,
    )
    .test(
      'min',
      t('validation.negative'),
      text => !parseAmount(text)?.startsWith('-'),
    )
    .test(
      'max',
      t('validation.tooLarge', {max}),
      text => Number(parseAmount(text)) <= max,
    );
}
