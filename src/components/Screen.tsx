import {type ComponentProps, useState} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {sizes, spacing} from '../theme';
import {GradientBackdrop} from './GradientBackdrop';
import {
  ScreenFrame,
  type ScreenFrameProps,
  useContentPadding,
} from './ScreenFrame';

const GRADIENT_HEIGHT = 350;

export interface ScreenProps extends Omit<
  ScreenFrameProps,
  'hasEdge' | 'onFooterLayout'
> {
  /** Puts the blue gradient behind the top of the content. */
  hasGradient?: boolean;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
}

/** A screen whose children scroll, spaced evenly, and stay clear of the keyboard. */
export function Screen({
  hasGradient,
  scrollRef,
  children,
  ...frameProps
}: ScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const padding = useContentPadding(!!frameProps.footer);
  return (
    <ScreenFrame
      hasEdge={hasGradient}
      onFooterLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}>
        {hasGradient && <GradientBackdrop height={GRADIENT_HEIGHT} />}
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: sizes.pageMargin, gap: spacing.md},
});
