import {parseArgs} from 'node:util';

export type ColorScheme = 'light' | 'dark';

export interface Options {
  /** Prefixes of `<file>/<scenario name>`. None selects everything. */
  filters: string[];
  schemes: ColorScheme[];
  width: number;
  language: string;
  /** Enlarges all text, as the phone's text size setting does. */
  textScale: number;
}

const DEFAULT_WIDTH = 390;
export const DEFAULT_LANGUAGE = 'en';

export function parseOptions(): Options {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      scheme: {type: 'string'},
      width: {type: 'string', default: String(DEFAULT_WIDTH)},
      language: {type: 'string', default: DEFAULT_LANGUAGE},
      'text-scale': {type: 'string', default: '1'},
    },
  });
  const {scheme, language} = values;
  const width = Number(values.width);
  if (scheme !== undefined && scheme !== 'light' && scheme !== 'dark') {
    throw new Error(`--scheme must be light or dark, not ${scheme}`);
  }
  if (!(width >= 280 && width <= 800)) {
    throw new Error(`--width must be from 280 to 800, not ${values.width}`);
  }
  return {
    filters: positionals,
    schemes: scheme ? [scheme] : ['light', 'dark'],
    width,
    language,
    textScale: Number(values['text-scale']),
  };
}

/** Returns the part of a file name that tells this variant from others, such as `dark-320-de`. */
export function getVariantName(
  {width, language, textScale}: Options,
  scheme: ColorScheme,
): string {
  return [
    scheme,
    ...(width === DEFAULT_WIDTH ? [] : [width]),
    ...(language === DEFAULT_LANGUAGE ? [] : [language]),
    ...(textScale === 1 ? [] : [`x${textScale}`]),
  ].join('-');
}
