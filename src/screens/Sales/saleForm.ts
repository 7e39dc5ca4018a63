import type {TFunction} from 'i18next';
import {buildSaleLines, type Quote, type Sale} from '../../domain/quotes';
import type {Item} from '../../domain/records';
import type {PricedLine} from '../../domain/totals';
import {type SaleFields} from '../../sync/operations/sales.operations';
import {
  buildLinesSchema,
  buildPricingSchema,
  toPricingFields,
  toPricingValues,
} from '../Office/pricingForm';

export type SaleValues = ReturnType<typeof toSaleValues>;

export function toSaleValues(sale: Partial<Sale>) {
  return {
    ...toPricingValues(sale),
    soldAt: sale.soldAt ?? new Date().toISOString(),
  };
}

export function toSaleFields(values: SaleValues): SaleFields {
  return {...toPricingFields(values), soldAt: values.soldAt};
}

export function copyQuoteToSale(quote: Quote): Partial<Sale> {
  const {id, customerId, discountPct, shipping, currency} = quote;
  return {
    quoteId: id,
    customerId,
    discountPct,
    shipping,
    currency,
    lines: buildSaleLines(quote),
  };
}

/** `getItemsToSell` returns the items that saving these lines would sell. */
export function buildSaleSchema(
  t: TFunction,
  getItemsToSell: (lines: PricedLine[]) => Item[],
) {
  return buildPricingSchema(t).shape({
    lines: buildLinesSchema(t)
      .min(1, t('sales.lineRequired'))
      .test('returned', (lines, {createError}) => {
        const heldItem = getItemsToSell(lines ?? []).find(
          item => item.status === 'checked_out',
        );
        // As a function, because Yup would expand `${…}` in an item's name.
        return (
          !heldItem ||
          createError({
            message: () => t('sales.itemCheckedOut', {name: heldItem.name}),
          })
        );
      }),
  });
}
