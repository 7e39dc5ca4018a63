import type {ScreenDefinition} from '../../navigation/types';
import {ShootsScreen} from './ShootsScreen';

export type ShootsRoutes = {
  Shoots: undefined;
  ShootDetail: {shootId: string};
};

export const SHOOTS_SCREENS: ScreenDefinition[] = [
  {name: 'Shoots', component: ShootsScreen, path: 'shoots'},
];
