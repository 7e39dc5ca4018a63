import Big from 'big.js';
import type {TFunction} from 'i18next';
import {object, string} from 'yup';
import {wouldFormCycle} from '../../domain/cases';
import {MAX_ASSET_TAG_LENGTH, normalizeCode} from '../../domain/codes';
import type {Collection} from '../../domain/Collection';
import {itemsByCodeKey} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import type {Schemas} from '../../services/types';
import {trimToNull} from '../../utils/forms';
import {formatDecimalInput, parseDecimalInput} from '../../utils/numbers';
import {
  buildOptionalDecimal,
  buildOptionalText,
  buildRequiredText,
} from '../../utils/validation';

const GRAMS_PER_KILOGRAM = 1000;
const WEIGHT_LIMITS = {max: 100_000, maxFractionDigits: 3};

export type ItemFormValues = ReturnType<typeof toFormValues>;

export function toFormValues(item: Schemas['ItemUpdate']) {
  return {
    name: item.name ?? '',
    assetTag: item.assetTag ?? '',
    serial: item.serial ?? '',
    category: item.category ?? '',
    location: item.location ?? '',
    isCase: item.isCase ?? false,
    parentCaseId: item.parentCaseId ?? null,
    dayRate: formatDecimalInput(item.dayRate),
    replacementValue: formatDecimalInput(item.replacementValue),
    weight:
      typeof item.weightGrams === 'number'
        ? formatDecimalInput(String(item.weightGrams / GRAMS_PER_KILOGRAM))
        : '',
    originCountry: item.originCountry ?? '',
  };
}

function parseMoneyInput(text: string): string | null {
  const amount = parseDecimalInput(text);
  return amount && Big(amount).toFixed(2);
}

export function toItemFields(values: ItemFormValues) {
  const weight = parseDecimalInput(
    values.weight,
    WEIGHT_LIMITS.maxFractionDigits,
  );
  return {
    name: values.name.trim(),
    assetTag: values.assetTag.trim(),
    serial: trimToNull(values.serial),
    category: values.category.trim(),
    location: values.location.trim(),
    isCase: values.isCase,
    parentCaseId: values.parentCaseId,
    dayRate: parseMoneyInput(values.dayRate),
    replacementValue: parseMoneyInput(values.replacementValue),
    weightGrams:
      weight === null ? null : Math.round(Number(weight) * GRAMS_PER_KILOGRAM),
    originCountry: trimToNull(values.originCountry),
  };
}

export function buildItemSchema(
  t: TFunction,
  items: Collection<Item>,
  itemId: string,
) {
  const isTagFree = (tag: string) =>
    itemsByCodeKey
      .find(items, normalizeCode(tag))
      .every(({id}) => id === itemId);
  return object({
    name: buildRequiredText(t),
    assetTag: buildRequiredText(t, MAX_ASSET_TAG_LENGTH).test(
      'unique',
      t('inventory.errors.asset_tag_used'),
      (tag = '') => isTagFree(tag),
    ),
    serial: buildOptionalText(t),
    category: buildOptionalText(t),
    location: buildOptionalText(t),
    parentCaseId: string()
      .nullable()
      .test(
        'cycle',
        t('inventory.errors.case_cycle'),
        caseId => !caseId || !wouldFormCycle(items, itemId, caseId),
      ),
    dayRate: buildOptionalDecimal(t),
    replacementValue: buildOptionalDecimal(t),
    weight: buildOptionalDecimal(t, WEIGHT_LIMITS),
    originCountry: buildOptionalText(t),
  });
}

/** Returns the `codes` that a new item needs besides its asset tag. */
export function getExtraCodes(
  codes: readonly string[],
  assetTag: string,
): string[] {
  return codes.filter(code => normalizeCode(code) !== normalizeCode(assetTag));
}
