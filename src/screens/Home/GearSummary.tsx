import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../../components';
import {isOverdue} from '../../domain/checkouts';
import {countItemsByStatus, itemsByHolder} from '../../domain/inventory';
import {useCollection, useCurrentMember, useNow} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {openScreen} from '../../navigation/tabs';
import {spacing, useColors} from '../../theme';
import {formatNumber} from '../../utils/numbers';
import {DIAL_SIZE, RingDial} from './RingDial';

/** How far the dial reaches into the card below it. */
export const DIAL_OVERLAP = 50;

function Figure({
  count,
  label,
  onPress,
}: {
  count: number;
  label: string;
  onPress: () => void;
}) {
  const {onHeader} = useColors();
  return (
    <Touchable
      aria-label={`${label}: ${formatNumber(count)}`}
      onPress={onPress}
      style={styles.figure}>
      <Text variant="headline" color={onHeader} maxFontSizeMultiplier={1.2}>
        {formatNumber(count)}
      </Text>
      <Text
        color={onHeader}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function GearSummary() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useCollection('items');
  const checkouts = useCollection('checkouts');
  const member = useCurrentMember();
  const now = useNow();
  const statusCounts = countItemsByStatus(items);
  const overdueCount = useMemo(
    () =>
      checkouts.getAll().filter(checkout => isOverdue(checkout, now)).length,
    [checkouts, now],
  );

  return (
    <View style={styles.summary}>
      <Figure
        count={itemsByHolder.find(items, member.id).length}
        label={t('home.withMe')}
        onPress={() =>
          openScreen(navigation, RouteName.Checkouts, {filter: 'mine'})
        }
      />
      <RingDial
        availableCount={statusCounts.get('available') ?? 0}
        outCount={statusCounts.get('checked_out') ?? 0}
        repairCount={statusCounts.get('in_repair') ?? 0}
        onPress={() => openScreen(navigation, RouteName.Inventory)}
      />
      <Figure
        count={overdueCount}
        label={t('home.overdue')}
        onPress={() =>
          openScreen(navigation, RouteName.Checkouts, {filter: 'overdue'})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    zIndex: 1,
    marginBottom: -DIAL_OVERLAP - spacing.md,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  figure: {
    flex: 1,
    height: DIAL_SIZE - DIAL_OVERLAP - spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {alignSelf: 'stretch'},
});
