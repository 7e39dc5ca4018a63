import type {ScreenDefinition} from '../../navigation/types';
import {NfcWriteScreen} from './NfcWriteScreen';

export type NfcRoutes = {
  NfcWrite: {itemId?: string} | undefined;
};

export const NFC_SCREENS: ScreenDefinition[] = [
  {name: 'NfcWrite', component: NfcWriteScreen, path: 'write-nfc/:itemId?'},
];
