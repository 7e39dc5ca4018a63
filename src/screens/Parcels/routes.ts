import type {ScreenDefinition} from '../../navigation/types';

export type ParcelsRoutes = {
  Parcels: undefined;
};

export const PARCELS_SCREENS: ScreenDefinition[] = [];
