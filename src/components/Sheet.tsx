import X from 'lucide-react-native/icons/x';
import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  useWindowDimensions,
  View,
} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, spacing} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

// iOS cannot present a picker, a share sheet or a dialog while a modal is still being dismissed.
export const DISMISSAL_DELAY_MS = 150;

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 220;

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills most of the screen, for a long list. The default height fits the children. */
  isTall?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({title, onClose, isTall, children}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  // RBSheet animates only a fixed height, so the sheet slides by its offset instead.
  const [bottom] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : -SLIDE_DISTANCE),
  );

  // RBSheet's drag handler keeps the onClose of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.open();
    const easing = Easing.out(Easing.cubic);
    const slide = Animated.timing(bottom, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing,
      useNativeDriver: false,
    });
    slide.start();
    return slide.stop;
  }, [bottom]);

  const maxHeight = window.height - insets.top - spacing.sm;
  const layout = {
    bottom,
    maxHeight,
    height: isTall ? maxHeight : 'auto',
    paddingBottom: insets.bottom + spacing.md,
  } as const;
  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={() => onCloseRef.current()}
      customModalProps={{
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: styles.scrim,
        draggableIcon: styles.handle,
        container: [styles.sheet, layout],
      }}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <View style={[styles.content, isTall && styles.tallContent]}>
        {children}
      </View>
    </RBSheet>
  );
}

const useStyles = createStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  handle: {width: 40, height: 4, backgroundColor: colors.border},
  header: {
    paddingLeft: 20,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1},
  content: {
    flexShrink: 1,
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    gap: spacing.md,
  },
  tallContent: {flex: 1},
}));
