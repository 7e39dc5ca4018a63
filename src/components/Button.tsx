import {Children, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {type Colors, radii, sizes, spacing, useColors} from '../theme';
import type {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

// Below this width, which only large text reaches, the label needs the icon's room.
const MIN_WIDTH_FOR_ICON = 290;

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'onDark';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** The height for a button inside a card or a row. */
  isCompact?: boolean;
  icon?: Icon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
}

function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
): {text: string; background: string} {
  return {
    primary: {text: colors.onAccent, background: colors.accent},
    secondary: {text: colors.accent, background: colors.accentTint},
    danger: colors.tones.danger,
    plain: {text: colors.accent, background: 'transparent'},
    onDark: {text: colors.onHeader, background: colors.headerControl},
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon: IconComponent,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
}: ButtonProps) {
  const {text, background} = getButtonColors(useColors(), variant);
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_ICON);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: background},
      ]}>
      {isLoading ? (
        <ActivityIndicator color={text} />
      ) : (
        IconComponent &&
        !isNarrow && (
          <IconComponent color={text} size={isCompact ? 17 : sizes.icon} />
        )
      )}
      <Text
        variant={isCompact ? 'strong' : 'row'}
        color={text}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Sets buttons side by side, and wraps them if their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
  label: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '28%', maxWidth: '100%'},
});
