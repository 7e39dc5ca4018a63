import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {NfcWriteScreen} from './NfcWriteScreen';

export type NfcRoutes = {
  [RouteName.NfcWrite]: {itemId?: string} | undefined;
};

export const NFC_SCREENS: ScreenDefinition[] = [
  {
    name: RouteName.NfcWrite,
    component: NfcWriteScreen,
    path: 'write-nfc/:itemId?',
  },
];
