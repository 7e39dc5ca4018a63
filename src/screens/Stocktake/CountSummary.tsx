import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressBar, Text, Touchable} from '../../components';
import {
  countExpectedOnSite,
  type ItemIdsByOutcome,
  type Outcome,
  OUTCOMES,
} from '../../domain/stocktakes';
import {useIsNarrow} from '../../hooks';
import {radii, spacing, useColors} from '../../theme';
import {formatNumber} from '../../utils/numbers';
import {OUTCOME_TONES} from './outcomeDisplay';

// Below this width, in points at the normal text size, four labels do not fit in a row.
const MIN_SINGLE_ROW_WIDTH = 380;

function CountProgress({groups}: {groups: ItemIdsByOutcome}) {
  const {t} = useTranslation();
  const found = groups.foundItemIds.length;
  const total = countExpectedOnSite(groups);
  const label = t('stocktake.progress', {found, total});
  return (
    <View style={styles.progress}>
      <Text variant="title">{label}</Text>
      <ProgressBar progress={found / total} label={label} />
    </View>
  );
}

interface CountSummaryProps {
  groups: ItemIdsByOutcome;
  caption: string;
  /** The outcome that the list is narrowed to. Pressing it again shows all. */
  filter: Outcome | null;
  onChangeFilter: (filter: Outcome | null) => void;
}

export function CountSummary({
  groups,
  caption,
  filter,
  onChangeFilter,
}: CountSummaryProps) {
  const {t} = useTranslation();
  const {tones} = useColors();
  const isNarrow = useIsNarrow(MIN_SINGLE_ROW_WIDTH);
  return (
    <Card>
      <CountProgress groups={groups} />
      <View style={styles.tiles}>
        {OUTCOMES.map(outcome => {
          const count = groups[`${outcome}ItemIds`].length;
          const tone = tones[count > 0 ? OUTCOME_TONES[outcome] : 'neutral'];
          const label = t(`stocktake.outcomes.${outcome}`);
          const isSelected = outcome === filter;
          return (
            <Touchable
              key={outcome}
              aria-label={`${label}: ${formatNumber(count)}`}
              aria-selected={isSelected}
              onPress={() => onChangeFilter(isSelected ? null : outcome)}
              style={[
                styles.tile,
                isNarrow && styles.wideTile,
                {
                  backgroundColor: tone.background,
                  borderColor: isSelected ? tone.text : tone.background,
                },
              ]}>
              <Text variant="title" color={tone.text}>
                {formatNumber(count)}
              </Text>
              <Text variant="badge" color={tone.text}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" isMuted>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.sm},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    minWidth: 70,
    padding: 6,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radii.thumbnail,
  },
  wideTile: {flexBasis: '40%'},
});
