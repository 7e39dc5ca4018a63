import moment from 'moment-timezone';
import type {Schemas} from '../services/types';
import type {PricedLine} from './totals';

export type Quote = Schemas['QuotePublic'];
export type Sale = Schemas['SalePublic'];
export type RentalWindow = Pick<Quote, 'start' | 'end'>;

export const MAX_LINE_COUNT = 500;
export const MAX_QUANTITY = 9999;
export const MAX_DAY_COUNT = 3650;

/** The number of a quote that the server has not received yet. */
export const UNASSIGNED_NUMBER = 0;

export function formatQuoteNumber(quoteNumber: number): string {
  return `Q-${String(quoteNumber).padStart(4, '0')}`;
}

/** Counts the first and the last day. Without a window, a line is billed for one day. */
export function countRentalDays({start, end}: RentalWindow): number {
  if (!start || !end) {
    return 1;
  }
  const dayCount = moment.utc(end).diff(moment.utc(start), 'days') + 1;
  return Math.min(Math.max(dayCount, 1), MAX_DAY_COUNT);
}

/** Moves gear that was billed for the whole window to the new one, and keeps other lines. */
export function applyRentalWindow(
  lines: readonly PricedLine[],
  previousWindow: RentalWindow,
  nextWindow: RentalWindow,
): PricedLine[] {
  const previousDays = countRentalDays(previousWindow);
  const days = countRentalDays(nextWindow);
  return lines.map(line =>
    line.itemId && line.days === previousDays ? {...line, days} : line,
  );
}

/** Returns the last minute of the day `end` in `timeZone`, as a timestamp. */
export function getRentalDueAt(end: string, timeZone: string): string {
  return moment.tz(`${end}T23:59`, timeZone).toISOString();
}

export function isAcceptedRental({
  kind,
  status,
}: Pick<Quote, 'kind' | 'status'>): boolean {
  return kind === 'rental' && status === 'accepted';
}

export function getLineItemIds(lines: readonly PricedLine[]): string[] {
  return [...new Set(lines.flatMap(line => line.itemId ?? []))];
}

/** Returns the items of `lines` that are on none of `previousLines`. */
export function getAddedItemIds(
  lines: readonly PricedLine[],
  previousLines: readonly PricedLine[],
): string[] {
  const previousIds = new Set(getLineItemIds(previousLines));
  return getLineItemIds(lines).filter(id => !previousIds.has(id));
}

/** Rented gear comes back, so its lines lose the item that a sale would retire. */
export function buildSaleLines(
  quote: Pick<Quote, 'kind' | 'lines'>,
): PricedLine[] {
  return quote.kind === 'rental'
    ? quote.lines.map(line => ({...line, itemId: null}))
    : quote.lines;
}
