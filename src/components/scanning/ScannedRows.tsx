import {Children, type ReactNode} from 'react';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {Rows} from '../Card';

// Reanimated skips an entering animation if the system reduces motion.
const ROW_ENTRANCE = FadeInUp.duration(200);

/** The rows of a ScanScreen's sheet. A child with a new key slides in from the viewfinder. */
export function ScannedRows({children}: {children: ReactNode}) {
  return (
    <Rows>
      {Children.map(
        children,
        row =>
          row && <Animated.View entering={ROW_ENTRANCE}>{row}</Animated.View>,
      )}
    </Rows>
  );
}
