import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {radii, spacing} from '../../theme';
import {COLORS} from '../../theme/colors';
import {Text} from '../Text';
import type {ScanFeedback} from './scan';

const ICONS = {success: Check, warning: Info, danger: X};
const ENTRANCE = ZoomIn.duration(140);

export function ScanFeedbackLabel({tone, label}: ScanFeedback) {
  // The dark scheme's tones would be lost on a dark camera picture.
  const {text, background} = COLORS.light.tones[tone];
  const IconComponent = ICONS[tone];
  return (
    <Animated.View
      entering={ENTRANCE}
      style={[styles.label, {backgroundColor: background}]}>
      <IconComponent color={text} size={16} strokeWidth={2.5} />
      <Text
        variant="label"
        color={text}
        numberOfLines={3}
        maxFontSizeMultiplier={1.4}
        style={styles.text}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.notice,
  },
  text: {flexShrink: 1},
});
