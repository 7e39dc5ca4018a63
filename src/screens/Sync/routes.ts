import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {SyncScreen} from './SyncScreen';

export type SyncRoutes = {
  [RouteName.Sync]: undefined;
};

export const SYNC_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Sync, component: SyncScreen, path: 'sync'},
];
