import type {ScreenDefinition} from '../../navigation/types';
import {LabelsScreen} from './LabelsScreen';

export type LabelsRoutes = {
  Labels: {itemIds?: string[]} | undefined;
};

export const LABELS_SCREENS: ScreenDefinition[] = [
  {name: 'Labels', component: LabelsScreen, path: 'labels'},
];
