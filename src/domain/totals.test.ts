import * as fc from 'fast-check';
import vectors from '../../test/vectors/totals.json';
import {computeTotals} from './totals';

function formatHundredths(value: bigint): string {
  return `${value / 100n}.${String(value % 100n).padStart(2, '0')}`;
}

test.each(vectors)('totals match the shared vector: $name', vector => {
  expect(computeTotals(vector)).toEqual(vector.expected);
});

test('the total equals the formula in integer arithmetic, rounded half up', async () => {
  const cents = fc.bigInt({min: 0n, max: 99_999_999_999n});
  const line = fc.record({
    qty: fc.integer({min: 1, max: 9999}),
    priceCents: cents,
    days: fc.integer({min: 0, max: 3650}),
  });

  await fc.assert(
    fc.property(
      fc.array(line),
      fc.bigInt({min: 0n, max: 10_000n}),
      cents,
      (lines, basisPoints, shippingCents) => {
        const subtotalCents = lines.reduce(
          (sum, {qty, priceCents, days}) =>
            sum + priceCents * BigInt(qty * Math.max(days, 1)),
          0n,
        );
        const expectedCents =
          (subtotalCents * (10_000n - basisPoints) + 5_000n) / 10_000n +
          shippingCents;

        const {total} = computeTotals({
          lines: lines.map(({qty, priceCents, days}) => ({
            qty,
            days,
            unitPrice: formatHundredths(priceCents),
          })),
          discountPct: formatHundredths(basisPoints),
          shipping: formatHundredths(shippingCents),
        });

        expect(total).toBe(formatHundredths(expectedCents));
      },
    ),
    {seed: 1},
  );
});
