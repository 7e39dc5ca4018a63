import type {TFunction} from 'i18next';
import {string} from 'yup';
import {isAcceptedRental, type Quote} from '../../domain/quotes';
import {type QuoteFields} from '../../sync/operations/quotes.operations';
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
