import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {createStyles, radii} from '../theme';

const WIDTH_TRANSITION = {
  transitionProperty: 'width',
  transitionDuration: 250,
} as const;

/** `progress` runs from 0 to 1. */
export function ProgressBar({
  progress,
  label,
}: {
  progress: number;
  label: string;
}) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          {width: `${percent}%`},
          !isMotionReduced && WIDTH_TRANSITION,
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {height: 6, borderRadius: radii.round, backgroundColor: colors.border},
  fill: {height: 6, borderRadius: radii.round, backgroundColor: colors.accent},
}));
