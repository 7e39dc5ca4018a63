import type {ScreenDefinition} from '../../navigation/types';

export type ManifestRoutes = {
  Manifest: {shootId: string} | {checkoutId: string};
};

export const MANIFEST_SCREENS: ScreenDefinition[] = [];
