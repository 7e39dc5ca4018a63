import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {HomeScreen} from './HomeScreen';

export type HomeRoutes = {
  [RouteName.Home]: undefined;
};

export const HOME_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Home, component: HomeScreen, path: ''},
];
