import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, useContext} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, shadows, spacing} from '../theme';
import {Header, type HeaderProps} from './Header';

export interface ScreenFrameProps extends HeaderProps {
  /** The screen's primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onFooterLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** The body extends this far under the rounded corners of the header and the footer. */
const BAR_OVERLAP = radii.card;

/** Returns the padding that keeps the ends of scrolling content clear of the bars. */
export function useContentPadding(hasFooter: boolean): {
  paddingTop: number;
  paddingBottom: number;
} {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const barHeight = hasFooter ? BAR_OVERLAP : (tabBarHeight ?? insets.bottom);
  return {
    paddingTop: BAR_OVERLAP + spacing.lg,
    paddingBottom: barHeight + spacing.lg,
  };
}

/** Header, body and footer. Screen and ListScreen add a scrolling body to it. */
export function ScreenFrame({
  footer,
  onFooterLayout,
  children,
  ...headerProps
}: ScreenFrameProps) {
  const styles = useStyles();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const bottomInset = tabBarHeight ?? Math.max(insets.bottom - spacing.md, 0);
  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      <View style={[styles.body, !!footer && styles.bodyAboveFooter]}>
        {children}
      </View>
      {!!footer && (
        <KeyboardStickyView offset={{opened: bottomInset}}>
          <View
            onLayout={onFooterLayout}
            style={[styles.footer, {paddingBottom: bottomInset + 14}]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1, marginTop: -BAR_OVERLAP},
  bodyAboveFooter: {marginBottom: -BAR_OVERLAP},
  footer: {
    paddingTop: 14,
    paddingHorizontal: 18,
    gap: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `${shadows.bar}, 0 -1px 0 ${colors.border}`,
  },
}));
