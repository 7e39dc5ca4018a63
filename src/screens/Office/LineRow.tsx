import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components';
import {
  computeLineAmount,
  getBilledDays,
  type PricedLine,
} from '../../domain/totals';
import {formatMoney, formatNumber} from '../../utils/numbers';

interface LineRowProps {
  line: PricedLine;
  index: number;
  currency: string;
  /** Otherwise, the day count is shown only if it is more than one. */
  isBilledByDay: boolean;
  onPress?: (index: number) => void;
}

export const LineRow = memo(function LineRowView({
  line,
  index,
  currency,
  isBilledByDay,
  onPress,
}: LineRowProps) {
  const {t} = useTranslation();
  const dayCount = getBilledDays(line);
  const factors = [
    formatNumber(line.qty),
    formatMoney(line.unitPrice, currency),
  ];
  if (isBilledByDay || dayCount > 1) {
    factors.push(t('office.dayCount', {count: dayCount}));
  }
  return (
    <ListRow
      title={line.label}
      subtitle={factors.join(' × ')}
      trailing={
        <Text variant="row">
          {formatMoney(computeLineAmount(line), currency)}
        </Text>
      }
      onPress={onPress && (() => onPress(index))}
    />
  );
});
