import type {ScreenDefinition} from '../../navigation/types';

export type StocktakeRoutes = {
  Stocktakes: undefined;
};

export const STOCKTAKE_SCREENS: ScreenDefinition[] = [];
