import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  /** The parts of an array are joined with a middle dot; empty ones are left out. */
  subtitle?: string | (string | null | undefined | false)[];
  leading?: ReactNode;
  /** Shown inside the pressable area, such as a pill. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area, so that screen readers reach it. */
  action?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  isSelected,
  onPress,
}: ListRowProps) {
  const details = Array.isArray(subtitle) ? joinDetails(subtitle) : subtitle;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        {!!details && (
          <Text variant="caption" isMuted numberOfLines={2}>
            {details}
          </Text>
        )}
      </View>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  content: {
    flex: 1,
    minHeight: 56,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  trailing: {maxWidth: '45%'},
});
