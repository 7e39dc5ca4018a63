import type {ScreenDefinition} from '../../navigation/types';
import type {ManifestSubject} from '../../services/documents.api';
import {ManifestScreen} from './ManifestScreen';

export type ManifestRoutes = {
  Manifest: ManifestSubject;
};

export const MANIFEST_SCREENS: ScreenDefinition[] = [
  {name: 'Manifest', component: ManifestScreen, path: 'manifest'},
];
