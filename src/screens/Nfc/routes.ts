import type {ScreenDefinition} from '../../navigation/types';

export type NfcRoutes = {
  NfcWrite: {itemId?: string} | undefined;
};

export const NFC_SCREENS: ScreenDefinition[] = [];
