import type {ScreenDefinition} from '../../navigation/types';

export type KitsRoutes = {
  Kits: undefined;
};

export const KITS_SCREENS: ScreenDefinition[] = [];
