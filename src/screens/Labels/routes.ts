import type {ScreenDefinition} from '../../navigation/types';

export type LabelsRoutes = {
  Labels: {itemIds?: string[]} | undefined;
};

export const LABELS_SCREENS: ScreenDefinition[] = [];
