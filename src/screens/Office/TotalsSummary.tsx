import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Text} from '../../components';
import {computeTotals} from '../../domain/totals';
import {spacing} from '../../theme';
import {formatMoney, formatNumber} from '../../utils/numbers';
import {type PricingValues, toPricingFields} from './pricingForm';

function AmountRow({
  label,
  amount,
  isTotal,
}: {
  label: string;
  amount: string;
  isTotal?: boolean;
}) {
  return (
    <View accessible aria-label={`${label}: ${amount}`} style={styles.row}>
      <Text
        variant={isTotal ? 'title' : 'body'}
        isMuted={!isTotal}
        maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'headline' : 'body'}
        align="right"
        maxFontSizeMultiplier={1.4}
        style={styles.amount}>
        {amount}
      </Text>
    </View>
  );
}

// In points at the normal text size.
const MIN_BREAKDOWN_SCREEN_HEIGHT = 560;

/** The live totals. With the keyboard open or large text, only the total is shown, to leave room for the form. */
export function TotalsSummary({
  values,
  currency,
}: {
  values: PricingValues;
  currency: string;
}) {
  const {t} = useTranslation();
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const {height, fontScale} = useWindowDimensions();
  const hasRoom =
    !isKeyboardOpen && height / fontScale >= MIN_BREAKDOWN_SCREEN_HEIGHT;
  const pricing = toPricingFields(values);
  const {subtotal, discount, total} = computeTotals(pricing);
  const discountPct = Number(pricing.discountPct);
  const hasShipping = Number(pricing.shipping) > 0;

  return (
    <View style={styles.summary}>
      {hasRoom && (discountPct > 0 || hasShipping) && (
        <>
          <AmountRow
            label={t('office.subtotal')}
            amount={formatMoney(subtotal, currency)}
          />
          {discountPct > 0 && (
            <AmountRow
              label={t('office.discountOf', {
                percent: formatNumber(discountPct, 2),
              })}
              amount={`−${formatMoney(discount, currency)}`}
            />
          )}
          {hasShipping && (
            <AmountRow
              label={t('office.shipping')}
              amount={formatMoney(pricing.shipping, currency)}
            />
          )}
        </>
      )}
      <AmountRow
        isTotal
        label={t('office.total')}
        amount={formatMoney(total, currency)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  amount: {flexGrow: 1},
});
