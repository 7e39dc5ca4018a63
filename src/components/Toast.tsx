import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {AccessibilityInfo, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {
  createStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useColors,
} from '../theme';
import {getErrorText} from '../utils/errors';
import {Text} from './Text';

function ToastCard({text, isError}: {text?: string; isError?: boolean}) {
  const colors = useColors();
  const styles = useStyles();
  const IconComponent = isError ? CircleAlert : CircleCheck;
  return (
    <View style={styles.toast}>
      <IconComponent
        color={colors.tones[isError ? 'danger' : 'success'].text}
        size={sizes.icon}
      />
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1}) => <ToastCard text={text1} />,
  error: ({text1}) => <ToastCard text={text1} isError />,
};

const NO_ANIMATION = {type: 'timing', duration: 0} as const;

export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  // It sits under the header bar, so that it covers neither Back nor the primary action.
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={useSafeAreaInsets().top + 62}
    />
  );
}

export function showToast(
  text: string,
  type: 'success' | 'error' = 'success',
): void {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type,
    text1: text,
    visibilityTime: type === 'error' ? 5000 : 2500,
    onPress: () => Toast.hide(),
  });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}

const useStyles = createStyles(colors => ({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  text: {flexShrink: 1},
}));
