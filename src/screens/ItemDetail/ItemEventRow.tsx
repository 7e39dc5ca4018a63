import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinDetails, Text} from '../../components';
import {useRecord} from '../../hooks';
import type {ItemEvent} from '../../services/items.api';
import {radii, spacing, type Tone, useColors} from '../../theme';
import {formatDateTime} from '../../utils/dates';

const TONES: Record<ItemEvent['kind'], Tone> = {
  created: 'neutral',
  checked_out: 'info',
  handed_over: 'info',
  returned: 'success',
  returned_damaged: 'warning',
  reported_missing: 'danger',
  moved: 'neutral',
  repair_opened: 'warning',
  repair_fixed: 'warning',
  retired: 'neutral',
  restored: 'success',
  sold: 'neutral',
  deleted: 'neutral',
};

function isShootCheckout({kind, detail}: ItemEvent): boolean {
  return kind === 'checked_out' && !!detail;
}

function getEventTitle(t: TFunction, event: ItemEvent): string {
  const values = {name: event.personName ?? '', detail: event.detail ?? ''};
  if (isShootCheckout(event)) {
    return t('inventory.history.events.checkedOutForShoot', values);
  }
  if (event.kind === 'moved' && !event.detail) {
    return t('inventory.history.events.locationCleared');
  }
  return t(`inventory.history.events.${event.kind}`, values);
}

export function ItemEventRow({event}: {event: ItemEvent}) {
  const {t} = useTranslation();
  const colors = useColors();
  // The title already names a holder who acted for themselves.
  const actor = useRecord(
    'members',
    event.actorId === event.personId ? null : event.actorId,
  );
  return (
    <View accessible style={styles.row}>
      <View
        style={[styles.dot, {backgroundColor: colors.marks[TONES[event.kind]]}]}
      />
      <View style={styles.text}>
        <Text numberOfLines={3}>{getEventTitle(t, event)}</Text>
        <Text variant="caption" isMuted>
          {joinDetails([
            formatDateTime(event.occurredAt),
            isShootCheckout(event) ? event.personName : actor?.name,
          ])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  dot: {width: 10, height: 10, borderRadius: radii.round},
  text: {flex: 1},
});
