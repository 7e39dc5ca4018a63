import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, LabelledValue, SectionHeader} from '../../components';
import type {Item} from '../../domain/records';
import {useWorkspace} from '../../hooks';
import {spacing} from '../../theme';
import {formatMoney, formatNumber} from '../../utils/numbers';

/** The optional fields that have a value. */
export function ItemDetailsSection({item}: {item: Item}) {
  const {t} = useTranslation();
  const {currency} = useWorkspace();
  const formatAmount = (amount: string | null) =>
    amount && formatMoney(amount, currency, {hidesZeroCents: true});
  const weight =
    item.weightGrams === null
      ? null
      : t('inventory.kilograms', {
          weight: formatNumber(item.weightGrams / 1000, 3),
        });
  const fields = [
    {label: t('inventory.fields.category'), value: item.category},
    {label: t('inventory.fields.dayRate'), value: formatAmount(item.dayRate)},
    {
      label: t('inventory.fields.replacementValue'),
      value: formatAmount(item.replacementValue),
    },
    {label: t('inventory.fields.weight'), value: weight},
    {label: t('inventory.fields.originCountry'), value: item.originCountry},
  ].filter(({value}) => value);
  if (fields.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('inventory.detail.details')} />
      <Card style={styles.grid}>
        {fields.map(field => (
          <View key={field.label} style={styles.cell}>
            <LabelledValue {...field} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {minWidth: '47%', maxWidth: '100%'},
});
