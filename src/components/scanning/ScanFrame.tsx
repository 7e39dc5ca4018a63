import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../theme';
import type {ScanFeedback} from './scan';
import {ScanFeedbackLabel} from './ScanFeedbackLabel';

const CORNERS_PATH =
  'M3 48V23A20 20 0 0 1 23 3h25M188 3h25a20 20 0 0 1 20 20v25M233 188v25a20 20 0 0 1-20 20h-25M48 233H23a20 20 0 0 1-20-20v-25';

interface ScanFrameProps {
  feedback: ScanFeedback | null;
  hasCorners: boolean;
}

/** The corners that show where to aim. They take the colour of the last scan's result. */
export function ScanFrame({feedback, hasCorners}: ScanFrameProps) {
  const colors = useColors();
  return (
    <View style={[styles.frame, hasCorners && styles.frameWithCorners]}>
      {hasCorners && (
        <Svg
          viewBox="0 0 236 236"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={feedback ? colors.marks[feedback.tone] : colors.onHeader}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      )}
      {feedback && <ScanFeedbackLabel key={feedback.label} {...feedback} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 32,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  frameWithCorners: {flexShrink: 1, height: 236},
});
