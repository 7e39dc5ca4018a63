import {View} from 'react-native';
import {createStyles, radii} from '../theme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({
  progress,
  label,
}: {
  progress: number;
  label: string;
}) {
  const styles = useStyles();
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
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {height: 6, borderRadius: radii.round, backgroundColor: colors.border},
  fill: {height: 6, borderRadius: radii.round, backgroundColor: colors.accent},
}));
