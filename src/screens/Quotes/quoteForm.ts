import type {TFunction} from 'i18next';
import {string} from 'yup';
import {isAcceptedRental, type Quote} from '../../domain/quotes';
import {isOperationOf} from '../../sync/operations/defineOperation';
import {
  createQuote,
  type QuoteFields,
  updateQuote,
} from '../../sync/operations/quotes.operations';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {trimToNull} from '../../utils/forms';
import {buildOptionalText, MAX_TEXT_LENGTH} from '../../utils/validation';
import {
  buildPricingSchema,
  toPricingFields,
  toPricingValues,
} from '../Office/pricingForm';

export type QuoteValues = ReturnType<typeof toQuoteValues>;

export function toQuoteValues(quote: Partial<Quote>) {
  return {
    ...toPricingValues(quote),
    kind: quote.kind ?? 'quote',
    status: quote.status ?? 'draft',
    start: quote.start ?? null,
    end: quote.end ?? null,
    terms: quote.terms ?? '',
  };
}

export function toQuoteFields(values: QuoteValues): QuoteFields {
  return {
    ...values,
    ...toPricingFields(values),
    terms: trimToNull(values.terms),
  };
}

export function buildQuoteSchema(t: TFunction) {
  return buildPricingSchema(t).shape({
    end: string()
      .nullable()
      .test(
        'required',
        t('quotes.errors.rental_window_required'),
        (end, {parent}) => !isAcceptedRental(parent) || !!(parent.start && end),
      )
      .test(
        'order',
        t('validation.endBeforeStart'),
        (end, {parent}) => !parent.start || !end || parent.start <= end,
      ),
    terms: buildOptionalText(t, MAX_TEXT_LENGTH),
  });
}

/** Returns what the user had entered for a rejected creation or edit. */
export function getRejectedQuote(
  operation: PendingOp | undefined,
): Partial<Quote> {
  if (isOperationOf(operation, createQuote)) {
    return operation.payload;
  }
  return isOperationOf(operation, updateQuote) ? operation.payload.changes : {};
}

export function getQuoteEditParams(operation: PendingOp) {
  if (isOperationOf(operation, updateQuote)) {
    return {operationId: operation.id, quoteId: operation.payload.quoteId};
  }
  return isOperationOf(operation, createQuote)
    ? {operationId: operation.id}
    : undefined;
}
