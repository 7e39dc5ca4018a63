import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns whether a small phone or large text leaves no room for icons and long titles. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
