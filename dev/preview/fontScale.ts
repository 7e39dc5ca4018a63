import {Dimensions} from 'react-native';

/**
 * Makes `useWindowDimensions()` report `fontScale`. A browser has no text size setting, so
 * react-native-web always reports 1, and it rejects `Dimensions.set`.
 */
export function setFontScale(fontScale: number): void {
  const applyFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
