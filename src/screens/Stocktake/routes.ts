import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {StocktakeCountScreen} from './StocktakeCountScreen';
import {StocktakeResultScreen} from './StocktakeResultScreen';
import {StocktakeScanScreen} from './StocktakeScanScreen';
import {StocktakesScreen} from './StocktakesScreen';
import {StocktakeStartScreen} from './StocktakeStartScreen';

export type StocktakeRoutes = {
  [RouteName.Stocktakes]: undefined;
  [RouteName.StocktakeStart]: undefined;
  [RouteName.StocktakeCount]: {stocktakeId: string};
  [RouteName.StocktakeScan]: {stocktakeId: string};
  [RouteName.StocktakeResult]: {stocktakeId: string};
};

export const STOCKTAKE_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Stocktakes, component: StocktakesScreen, path: 'stocktakes'},
  {
    name: RouteName.StocktakeStart,
    component: StocktakeStartScreen,
    path: 'new-stocktake',
  },
  {
    name: RouteName.StocktakeCount,
    component: StocktakeCountScreen,
    path: 'stocktakes/:stocktakeId/count',
  },
  {
    name: RouteName.StocktakeScan,
    component: StocktakeScanScreen,
    path: 'stocktakes/:stocktakeId/scan',
  },
  {
    name: RouteName.StocktakeResult,
    component: StocktakeResultScreen,
    path: 'stocktakes/:stocktakeId',
  },
];
