import type {ScreenDefinition} from '../../navigation/types';

export type SyncRoutes = {
  Sync: undefined;
};

export const SYNC_SCREENS: ScreenDefinition[] = [];
