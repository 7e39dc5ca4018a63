import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedProps, withTiming} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {Text, Touchable} from '../../components';
import {createStyles, radii, shadows, spacing, useColors} from '../../theme';
import {formatNumber} from '../../utils/numbers';

export const DIAL_SIZE = 136;

const RING_SIZE = 120;
const RING_WIDTH = 11;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const RING_PROPS = {cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING_WIDTH};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `fraction` runs from 0 to 1. A change is animated, unless the system reduces motion. */
function Arc({color, fraction}: {color: string; fraction: number}) {
  const animatedProps = useAnimatedProps(
    () => ({strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - fraction))}),
    [fraction],
  );
  return (
    <AnimatedCircle
      {...RING_PROPS}
      fill="none"
      stroke={color}
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
}

interface RingDialProps {
  availableCount: number;
  outCount: number;
  repairCount: number;
  onPress: () => void;
}

/** The shares of the gear that is available, out and in repair, clockwise from the top. */
export function RingDial({
  availableCount,
  outCount,
  repairCount,
  onPress,
}: RingDialProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const totalCount = availableCount + outCount + repairCount;
  // Every arc starts at the top, and each covers the start of the one before it.
  const arcs = [
    {color: colors.marks.warning, endCount: totalCount, count: repairCount},
    {
      color: colors.marks.info,
      endCount: availableCount + outCount,
      count: outCount,
    },
    {
      color: colors.marks.success,
      endCount: availableCount,
      count: availableCount,
    },
  ].filter(arc => arc.count > 0);

  return (
    <Touchable
      aria-label={t('home.dial.label', {
        available: availableCount,
        out: outCount,
        repair: repairCount,
      })}
      onPress={onPress}
      style={styles.dial}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle
            {...RING_PROPS}
            fill={colors.header}
            stroke={totalCount === 0 ? colors.border : 'none'}
          />
          {arcs.map(({color, endCount}) => (
            <Arc key={color} color={color} fraction={endCount / totalCount} />
          ))}
        </Svg>
      </View>
      <Text
        variant="headline"
        color={colors.onHeader}
        maxFontSizeMultiplier={1.1}>
        {formatNumber(availableCount)}
      </Text>
      <Text
        variant="caption"
        color={colors.onHeaderMuted}
        align="center"
        maxFontSizeMultiplier={1.1}
        style={styles.caption}>
        {totalCount === 0
          ? t('home.dial.empty')
          : t('home.dial.total', {total: totalCount})}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    paddingHorizontal: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  ring: {
    position: 'absolute',
    inset: (DIAL_SIZE - RING_SIZE) / 2,
    transform: [{rotate: '-90deg'}],
  },
  caption: {fontSize: 11.5, lineHeight: 15},
}));
