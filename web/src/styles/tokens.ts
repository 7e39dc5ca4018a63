import {COLORS} from '../../../src/theme/colors';
import {radii, sizes, spacing} from '../../../src/theme/metrics';
import {typography} from '../../../src/theme/typography';

/** Turns `{tones: {info: {text}}}` into the entry `['tones-info-text', value]`. */
function flattenTokens(tokens: object, prefix = ''): [string, string][] {
  return Object.entries(tokens).flatMap(([key, value]) => {
    const name = prefix + key.replace(/[A-Z]/g, '-$&').toLowerCase();
    return typeof value === 'object'
      ? flattenTokens(value, `${name}-`)
      : [[name, String(value)]];
  });
}

/** Publishes the phone app's design tokens as CSS custom properties. */
export function applyDesignTokens(): void {
  const {style} = document.documentElement;
  const darkColors = new Map(flattenTokens(COLORS.dark));
  for (const [name, color] of flattenTokens(COLORS.light)) {
    style.setProperty(
      `--${name}`,
      `light-dark(${color}, ${darkColors.get(name)})`,
    );
  }
  for (const [name, length] of flattenTokens({radii, sizes, spacing})) {
    style.setProperty(`--${name}`, `${length}px`);
  }
  for (const [name, font] of Object.entries(typography)) {
    const size = `${font.fontSize / 16}rem/${font.lineHeight / 16}rem`;
    style.setProperty(
      `--font-${name}`,
      `${size} ${font.fontFamily}, system-ui, sans-serif`,
    );
  }
}
