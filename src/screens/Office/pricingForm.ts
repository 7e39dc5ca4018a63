import Big from 'big.js';
import type {TFunction} from 'i18next';
import {array, object, string, type StringSchema} from 'yup';
import {MAX_DAY_COUNT, MAX_LINE_COUNT, MAX_QUANTITY} from '../../domain/quotes';
import type {Item} from '../../domain/records';
import {getBilledDays, type PricedLine} from '../../domain/totals';
import {formatDecimalInput, parseDecimalInput} from '../../utils/numbers';
import {buildOptionalDecimal, buildRequiredText} from '../../utils/validation';

const MAX_DISCOUNT_PCT = 100;

/** The part that the forms of a quote and a sale share. The two amounts are typed text. */
export interface PricingValues {
  customerId: string;
  lines: PricedLine[];
  discountPct: string;
  shipping: string;
}

type LineValues = ReturnType<typeof toLineValues>;

/** Returns typed text in the server's form. Text that is not a valid amount counts as zero. */
function parseAmount(text: string, max = Infinity): string {
  const amount = Big(parseDecimalInput(text) ?? 0);
  return amount.gt(0) && amount.toNumber() <= max ? amount.toFixed(2) : '0.00';
}

function formatOptionalAmount(amount = '0'): string {
  return Big(amount).eq(0) ? '' : formatDecimalInput(amount);
}

export function toPricingValues(record: Partial<PricingValues>): PricingValues {
  return {
    customerId: record.customerId ?? '',
    lines: record.lines ?? [],
    discountPct: formatOptionalAmount(Big(record.discountPct ?? 0).toString()),
    shipping: formatOptionalAmount(record.shipping),
  };
}

export function toPricingFields(values: PricingValues): PricingValues {
  return {
    customerId: values.customerId,
    lines: values.lines,
    discountPct: parseAmount(values.discountPct, MAX_DISCOUNT_PCT),
    shipping: parseAmount(values.shipping),
  };
}

export function buildLinesSchema(t: TFunction) {
  return array<object, PricedLine>().max(
    MAX_LINE_COUNT,
    t('office.lines.tooMany', {max: MAX_LINE_COUNT}),
  );
}

export function buildPricingSchema(t: TFunction) {
  return object({
    customerId: string().required(t('office.customerRequired')),
    lines: buildLinesSchema(t),
    discountPct: buildOptionalDecimal(t, {max: MAX_DISCOUNT_PCT}),
    shipping: buildOptionalDecimal(t),
  });
}

export function buildGearLine(
  item: Item,
  unitPrice: string | null,
  days: number,
): PricedLine {
  return {
    itemId: item.id,
    label: item.name,
    qty: 1,
    unitPrice: unitPrice ?? '0.00',
    days,
  };
}

export function toLineValues(line: PricedLine | undefined) {
  return {
    label: line?.label ?? '',
    qty: String(line?.qty ?? 1),
    unitPrice: formatOptionalAmount(line?.unitPrice),
    days: String(line ? getBilledDays(line) : 1),
  };
}

export function toLine(values: LineValues, itemId: string | null): PricedLine {
  return {
    itemId,
    label: values.label.trim(),
    qty: Number(values.qty),
    unitPrice: parseAmount(values.unitPrice),
    days: Number(values.days),
  };
}

function buildCount(t: TFunction, max: number): StringSchema {
  return string().test(
    'count',
    t('office.lines.invalidCount', {max}),
    (text = '') =>
      /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= max,
  );
}

export function buildLineSchema(t: TFunction) {
  return object({
    label: buildRequiredText(t),
    qty: buildCount(t, MAX_QUANTITY),
    unitPrice: buildOptionalDecimal(t),
    days: buildCount(t, MAX_DAY_COUNT),
  });
}
