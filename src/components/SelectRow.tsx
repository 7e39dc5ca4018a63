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
        <Text style={styles.label}>{label}</Text>
        <Text
          variant={value ? 'strong' : 'body'}
          isMuted={!value}
          align="right"
          numberOfLines={2}
          style={styles.value}>
          {value || placeholder}
        </Text>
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
    <View style={styles.row}>
      <IconComponent color={colors.text} size={sizes.icon} />
      <Text style={styles.value}>{label}</Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.onHeader}
        trackColor={{false: colors.marks.neutral, true: colors.accent}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {flexShrink: 1},
  value: {flex: 1, minWidth: 0},
  error: {paddingBottom: spacing.sm},
});
