import type {ScreenDefinition} from '../../navigation/types';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {ProfileEditScreen} from './ProfileEditScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  ProfileEdit: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinition[] = [
  {name: 'Settings', component: SettingsScreen, path: 'settings'},
  {name: 'ProfileEdit', component: ProfileEditScreen, path: 'settings/profile'},
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    path: 'settings/password',
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
  },
];
