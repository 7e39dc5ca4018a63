import {View} from 'react-native';
import {
  createStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useColors,
} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** For the header and the scanner. The default suits a card. */
  isOnDark?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isOnDark,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const styles = useStyles();
  const [selectedColor, otherColor] = isOnDark
    ? [colors.header, colors.onHeader]
    : [colors.text, colors.mutedText];
  const selectedStyle = isOnDark ? styles.selectedOnDark : styles.selected;

  return (
    <View
      role="radiogroup"
      style={[styles.track, isOnDark && styles.trackOnDark]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="label"
                color={isSelected ? selectedColor : otherColor}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Segments that do not fit, as with large text, move to a second row.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background,
  },
  trackOnDark: {backgroundColor: colors.headerControl},
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 6,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    boxShadow: shadows.segment,
  },
  selectedOnDark: {backgroundColor: colors.onHeader},
  label: {fontSize: 13},
}));
