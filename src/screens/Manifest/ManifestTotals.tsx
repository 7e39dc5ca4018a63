import FileText from 'lucide-react-native/icons/file-text';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconTile, LabelledValue, ListRow, RowCard} from '../../components';
import type {Schemas} from '../../services/types';
import {spacing} from '../../theme';
import {formatMoney, formatNumber} from '../../utils/numbers';

export function formatKilograms(grams: number): string {
  return `${formatNumber(grams / 1000, 2)} kg`;
}

export function ManifestTotals({manifest}: {manifest: Schemas['Manifest']}) {
  const {t} = useTranslation();
  return (
    <RowCard>
      <ListRow
        title={manifest.title}
        subtitle={t('manifests.purpose')}
        leading={<IconTile icon={FileText} />}
      />
      <View style={styles.totals}>
        <LabelledValue
          label={t('manifests.pieces')}
          value={formatNumber(manifest.pieceCount)}
        />
        <LabelledValue
          label={t('manifests.fields.weight')}
          value={formatKilograms(manifest.weightGrams)}
        />
        <LabelledValue
          label={t('manifests.fields.value')}
          value={formatMoney(manifest.value, manifest.currency)}
        />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  totals: {
    paddingVertical: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
});
