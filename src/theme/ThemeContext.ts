import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS, type Colors, type ColorScheme} from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorSchemeName(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useColorSchemeName()];
}

/** Returns a hook that gives the styles of `buildStyles` for the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styles = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styles[useColorSchemeName()];
  };
}
