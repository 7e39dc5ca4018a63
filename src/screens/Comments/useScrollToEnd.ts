import {type ComponentRef, type RefObject, useCallback, useRef} from 'react';
import type {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

// A new row must be laid out before the scroll view knows its end.
const LAYOUT_DELAY_MS = 100;

type ScrollViewRef = ComponentRef<typeof KeyboardAwareScrollView>;

/** Returns a Screen's `scrollRef`, and a function that scrolls to its last comment. */
export function useScrollToEnd(): {
  scrollRef: RefObject<ScrollViewRef | null>;
  scrollToEnd: () => void;
} {
  const scrollRef = useRef<ScrollViewRef>(null);
  const scrollToEnd = useCallback(() => {
    setTimeout(() => scrollRef.current?.scrollToEnd(), LAYOUT_DELAY_MS);
  }, []);
  return {scrollRef, scrollToEnd};
}
