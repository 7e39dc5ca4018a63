import Big from 'big.js';
import type {Schemas} from '../services/types';

export type PricedLine = Schemas['PricedLinePublic'];

type LineFactors = Pick<PricedLine, 'qty' | 'unitPrice' | 'days'>;

export interface Pricing {
  lines: readonly LineFactors[];
  discountPct: string;
  shipping: string;
}

/** Each amount is a decimal string with two decimals. */
export interface Totals {
  subtotal: string;
  discount: string;
  total: string;
}

export function getBilledDays(line: LineFactors): number {
  return Math.max(line.days, 1);
}

export function computeLineAmount(line: LineFactors): string {
  return Big(line.unitPrice)
    .times(line.qty)
    .times(getBilledDays(line))
    .toFixed(2);
}

/** Rounds only the total. The discount is the remainder, so the shown amounts add up. */
export function computeTotals({lines, discountPct, shipping}: Pricing): Totals {
  const subtotal = lines.reduce(
    (sum, line) => sum.plus(computeLineAmount(line)),
    Big(0),
  );
  const total = subtotal
    .times(Big(100).minus(discountPct).div(100))
    .plus(shipping)
    .round(2, Big.roundHalfUp);
  return {
    subtotal: subtotal.toFixed(2),
    discount: subtotal.plus(shipping).minus(total).toFixed(2),
    total: total.toFixed(2),
  };
}
