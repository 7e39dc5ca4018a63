import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {ProfileEditScreen} from './ProfileEditScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = {
  [RouteName.Settings]: undefined;
  [RouteName.ProfileEdit]: undefined;
  [RouteName.ChangePassword]: undefined;
  [RouteName.DeleteAccount]: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Settings, component: SettingsScreen, path: 'settings'},
  {
    name: RouteName.ProfileEdit,
    component: ProfileEditScreen,
    path: 'settings/profile',
  },
  {
    name: RouteName.ChangePassword,
    component: ChangePasswordScreen,
    path: 'settings/password',
  },
  {
    name: RouteName.DeleteAccount,
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
  },
];
