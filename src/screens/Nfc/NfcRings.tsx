import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import type {Icon} from '../../components';
import {radii, spacing, type Tone, useColors} from '../../theme';

// Below this height, in points at the normal text size, the rings shrink to keep the instructions above the buttons.
const SHORT_SCREEN_HEIGHT = 720;

const PULSE = {
  animationName: {
    from: {opacity: 1, transform: [{scale: 0.75}]},
    to: {opacity: 0.1, transform: [{scale: 1.1}]},
  },
  animationDuration: 1400,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface NfcRingsProps {
  icon: Icon;
  tone: Tone;
  /** The outer ring pulses while the phone waits for a sticker. */
  isWaiting: boolean;
}

export function NfcRings({
  icon: IconComponent,
  tone,
  isWaiting,
}: NfcRingsProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const {height, fontScale} = useWindowDimensions();
  const {text, background} = colors.tones[tone];
  const isShortScreen = height / fontScale < SHORT_SCREEN_HEIGHT;
  const ringShape = {
    padding: isShortScreen ? spacing.sm : 22,
    borderRadius: radii.round,
  };
  return (
    <View style={[styles.rings, ringShape]}>
      <Animated.View
        style={[
          styles.outerRing,
          {borderColor: isWaiting ? colors.accent : background},
          isWaiting && !isMotionReduced && PULSE,
        ]}
      />
      <View style={[ringShape, {backgroundColor: background}]}>
        <View
          style={[
            ringShape,
            {backgroundColor: isWaiting ? colors.accent : colors.card},
          ]}>
          <IconComponent
            color={isWaiting ? colors.onAccent : text}
            size={isShortScreen ? 32 : 52}
            strokeWidth={1.7}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rings: {marginBottom: spacing.md},
  outerRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
