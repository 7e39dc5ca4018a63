import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PendingPill, ProgressBar, Text} from '../../components';
import type {Person} from '../../domain/crew';
import type {KitProgress} from '../../domain/kitProgress';
import {useDataSelector, usePeople} from '../../hooks';
import {spacing} from '../../theme';
import {KitStatePill} from './KitStatePill';

function describeProgress(
  t: TFunction,
  {state, itemCount, outItems, unavailableItems}: KitProgress,
  holders: Person[],
): string {
  if (outItems.length > 0) {
    return t('kits.progress.out', {
      out: outItems.length,
      total: itemCount,
      names: holders.map(({name}) => name).join(', '),
    });
  }
  if (itemCount === 0) {
    return t('kits.progress.empty');
  }
  if (state === 'returned') {
    return t('kits.progress.returned');
  }
  return unavailableItems.length > 0
    ? t('kits.progress.partlyAvailable', {
        count: itemCount,
        unavailable: unavailableItems.length,
      })
    : t('kits.progress.available', {count: itemCount});
}

/** A kit's name and state on a shoot, with a bar that shows how much of it is out. */
export function KitProgressSummary({progress}: {progress: KitProgress}) {
  const {t} = useTranslation();
  const {kit, state, outItems, availableItems, itemCount, holderIds} = progress;
  const description = describeProgress(t, progress, usePeople(holderIds));
  const isPending = useDataSelector(
    data =>
      data.pendingIds.has(kit.id) ||
      [...outItems, ...availableItems].some(item =>
        data.pendingIds.has(item.id),
      ),
  );

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="row" numberOfLines={2} style={styles.name}>
          {kit.name}
        </Text>
        <View style={styles.pills}>
          {isPending && <PendingPill />}
          {itemCount > 0 && <KitStatePill state={state} />}
        </View>
      </View>
      <ProgressBar progress={outItems.length / itemCount} label={kit.name} />
      <Text variant="caption" isMuted>
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 6},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pills: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  name: {flexGrow: 1, flexBasis: '35%'},
});
