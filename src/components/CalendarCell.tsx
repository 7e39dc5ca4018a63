import {View} from 'react-native';
import {createStyles, radii, sizes, useColors} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const CIRCLE_SIZE = 38;
const MAX_DOT_COUNT = 3;

interface CalendarCellProps {
  dayOfMonth: number | undefined;
  accessibilityLabel: string;
  /** Set for a day in a range of consecutive days, which is drawn as one band. */
  band?: {isStart: boolean; isEnd: boolean};
  dotCount?: number;
  isSelected: boolean;
  /** Fills the day's circle. The default is `isSelected`. */
  isFilled?: boolean;
  isToday: boolean;
  isOutsideMonth?: boolean;
  onPress: () => void;
}

/** One day of a month grid. */
export function CalendarCell({
  dayOfMonth,
  accessibilityLabel,
  band,
  dotCount = 0,
  isSelected,
  isFilled = isSelected,
  isToday,
  isOutsideMonth,
  onPress,
}: CalendarCellProps) {
  const colors = useColors();
  const styles = useStyles();
  const bandTextColor = band && colors.tones.info.text;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}>
      {band && (
        <View
          style={[
            styles.band,
            band.isStart && styles.bandStart,
            band.isEnd && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isFilled && styles.filled,
        ]}>
        <Text
          variant={band || isToday || isFilled ? 'strong' : 'body'}
          color={isFilled ? colors.onAccent : bandTextColor}
          isMuted={isOutsideMonth}
          maxFontSizeMultiplier={1.2}>
          {dayOfMonth}
        </Text>
        <View style={styles.dots}>
          {Array.from(
            {length: Math.min(dotCount, MAX_DOT_COUNT)},
            (_, index) => (
              <View
                key={index}
                style={[styles.dot, isFilled && styles.dotOnFill]}
              />
            ),
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  cell: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    height: CIRCLE_SIZE,
    left: 0,
    right: 0,
    backgroundColor: colors.tones.info.background,
  },
  bandStart: {
    left: '50%',
    marginLeft: -CIRCLE_SIZE / 2,
    borderTopLeftRadius: CIRCLE_SIZE / 2,
    borderBottomLeftRadius: CIRCLE_SIZE / 2,
  },
  bandEnd: {
    right: '50%',
    marginRight: -CIRCLE_SIZE / 2,
    borderTopRightRadius: CIRCLE_SIZE / 2,
    borderBottomRightRadius: CIRCLE_SIZE / 2,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.accent},
  filled: {backgroundColor: colors.accent},
  dots: {position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2},
  dot: {
    width: 4,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  dotOnFill: {backgroundColor: colors.onAccent},
}));
