import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {LabelsScreen} from './LabelsScreen';

export type LabelsRoutes = {
  [RouteName.Labels]: {itemIds?: string[]} | undefined;
};

export const LABELS_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Labels, component: LabelsScreen, path: 'labels'},
];
