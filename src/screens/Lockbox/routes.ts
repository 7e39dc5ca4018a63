import type {ScreenDefinition} from '../../navigation/types';

export type LockboxRoutes = {
  Lockbox: undefined;
};

export const LOCKBOX_SCREENS: ScreenDefinition[] = [];
