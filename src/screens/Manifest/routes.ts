import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import type {ManifestSubject} from '../../services/documents.api';
import {ManifestScreen} from './ManifestScreen';

export type ManifestRoutes = {
  [RouteName.Manifest]: ManifestSubject;
};

export const MANIFEST_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Manifest, component: ManifestScreen, path: 'manifest'},
];
