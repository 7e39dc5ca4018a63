import i18next from 'i18next';

// Creating a formatter is slow on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = i18next.language + JSON.stringify(options);
  const formatter =
    formatters.get(key) ?? new Intl.NumberFormat(i18next.language, options);
  formatters.set(key, formatter);
  return formatter;
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return getFormatter({maximumFractionDigits}).format(value);
}

/** "€380.00". With `hidesZeroCents`, a whole amount reads "€380". */
export function formatMoney(
  amount: string,
  currency: string,
  {hidesZeroCents = false} = {},
): string {
  const value = Number(amount);
  const digitCount = hidesZeroCents && Number.isInteger(value) ? 0 : 2;
  return getFormatter({
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(value);
}

export function getCurrencySymbol(currency: string): string {
  return formatMoney('0', currency, {hidesZeroCents: true}).replace(
    /[\d\s]/g,
    '',
  );
}

/**
 * Turns typed text such as `1234,56` or `1234.56` into the decimal string `1234.56`. Returns null
 * for anything else, including grouped digits: `1.234` could mean two different amounts.
 */
export function parseDecimalInput(
  text: string,
  maxFractionDigits = 2,
): string | null {
  const [, sign, whole, fraction = ''] =
    /^(-?)(\d*)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if ((!whole && !fraction) || fraction.length > maxFractionDigits) {
    return null;
  }
  return `${sign}${whole?.replace(/^0+/, '') || '0'}${fraction && `.${fraction}`}`;
}

/** Turns a decimal string into the text that an input starts with, in the user's notation. */
export function formatDecimalInput(amount: string | null | undefined): string {
  return amount?.replace('.', formatNumber(0.5, 1).charAt(1)) ?? '';
}
