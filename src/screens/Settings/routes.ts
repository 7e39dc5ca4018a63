import type {ScreenDefinition} from '../../navigation/types';

export type SettingsRoutes = {
  Settings: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinition[] = [];
