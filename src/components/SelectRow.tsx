import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, Switch, View} from 'react-native';
import {sizes, spacing, useColors} from '../theme';
import {FieldError} from './FieldError';
import type {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SelectRowProps {
  icon: Icon;
  label: string;
  value?: string | null;
  /** Shown while there is no `value`. */
  placeholder?: string;
  error?: string | false;
  onPress: () => void;
}

/** A row that shows a value, and opens a sheet or a screen to change it. */
export function SelectRow({
  icon: IconComponent,
  label,
  value,
  placeholder,
  error,
  onPress,
}: SelectRowProps) {
  const colors = useColors();
  return (
    <View>
      <Touchable onPress={onPress} style={styles.row}>
        <IconComponent color={colors.text} size={sizes.icon} />
        <View style={styles.texts}>
          <Text style={styles.text}>{label}</Text>
          <Text
            variant={value ? 'strong' : 'body'}
            isMuted={!value}
            numberOfLines={2}
            style={styles.text}>
            {value || placeholder}
          </Text>
        </View>
        <ChevronRight color={colors.text} size={18} />
      </Touchable>
      {!!error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

interface SwitchRowProps {
  icon: Icon;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  icon: IconComponent,
  label,
  value,
  onChange,
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <IconComponent color={colors.text} size={sizes.icon} />
      <View style={styles.texts}>
        <Text style={styles.text}>{label}</Text>
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          thumbColor={colors.onHeader}
          trackColor={{false: colors.marks.neutral, true: colors.accent}}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // A value that does not fit beside its label moves under it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: {flexShrink: 1},
  // The whole row is the control, because a switch alone is under 44 points high.
  switch: {pointerEvents: 'none'},
  error: {paddingBottom: spacing.sm},
});
