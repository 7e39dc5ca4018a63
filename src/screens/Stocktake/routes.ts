import type {ScreenDefinition} from '../../navigation/types';
import {StocktakeCountScreen} from './StocktakeCountScreen';
import {StocktakeResultScreen} from './StocktakeResultScreen';
import {StocktakeScanScreen} from './StocktakeScanScreen';
import {StocktakesScreen} from './StocktakesScreen';
import {StocktakeStartScreen} from './StocktakeStartScreen';

export type StocktakeRoutes = {
  Stocktakes: undefined;
  StocktakeStart: undefined;
  StocktakeCount: {stocktakeId: string};
  StocktakeScan: {stocktakeId: string};
  StocktakeResult: {stocktakeId: string};
};

export const STOCKTAKE_SCREENS: ScreenDefinition[] = [
  {name: 'Stocktakes', component: StocktakesScreen, path: 'stocktakes'},
  {
    name: 'StocktakeStart',
    component: StocktakeStartScreen,
    path: 'new-stocktake',
  },
  {
    name: 'StocktakeCount',
    component: StocktakeCountScreen,
    path: 'stocktakes/:stocktakeId/count',
  },
  {
    name: 'StocktakeScan',
    component: StocktakeScanScreen,
    path: 'stocktakes/:stocktakeId/scan',
  },
  {
    name: 'StocktakeResult',
    component: StocktakeResultScreen,
    path: 'stocktakes/:stocktakeId',
  },
];
