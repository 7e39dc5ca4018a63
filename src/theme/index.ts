export type {Colors, Tone} from './colors';
export {radii, shadows, sizes, spacing} from './metrics';
export {
  ColorSchemeContext,
  createStyles,
  useColors,
  useColorSchemeName,
} from './ThemeContext';
export {fonts, type TextVariant, typography} from './typography';
