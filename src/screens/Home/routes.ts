import type {ScreenDefinition} from '../../navigation/types';
import {HomeScreen} from './HomeScreen';

export type HomeRoutes = {
  Home: undefined;
};

export const HOME_SCREENS: ScreenDefinition[] = [
  {name: 'Home', component: HomeScreen, path: ''},
];
