import type {ScreenDefinition} from '../../navigation/types';
import {SyncScreen} from './SyncScreen';

export type SyncRoutes = {
  Sync: undefined;
};

export const SYNC_SCREENS: ScreenDefinition[] = [
  {name: 'Sync', component: SyncScreen, path: 'sync'},
];
