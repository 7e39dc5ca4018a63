import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns whether a small phone or large text leaves no room for icons and long titles. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
