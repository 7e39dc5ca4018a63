import type {ScreenDefinition} from '../../navigation/types';

export type QuotesRoutes = {
  Quotes: undefined;
};

export const QUOTES_SCREENS: ScreenDefinition[] = [];
