import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {DocumentEditScreen} from './DocumentEditScreen';
import {DocumentScreen} from './DocumentScreen';
import {DocumentUploadScreen} from './DocumentUploadScreen';
import {DocumentViewerScreen} from './DocumentViewerScreen';
import {LockboxScreen} from './LockboxScreen';
import {LockboxSetUpScreen} from './LockboxSetUpScreen';
import {NewRecoveryCodeScreen} from './NewRecoveryCodeScreen';

export type LockboxRoutes = {
  [RouteName.Lockbox]: undefined;
  [RouteName.LockboxSetUp]: undefined;
  [RouteName.LockboxRecoveryCode]: undefined;
  [RouteName.LockboxUpload]: undefined;
  [RouteName.LockboxDoc]: {docId: string};
  [RouteName.LockboxDocEdit]: {docId: string};
  [RouteName.LockboxViewer]: {docId: string};
};

const SCREENS: ScreenDefinition[] = [
  {name: RouteName.Lockbox, component: LockboxScreen, path: 'lockbox'},
  {
    name: RouteName.LockboxSetUp,
    component: LockboxSetUpScreen,
    path: 'lockbox/set-up',
  },
  {
    name: RouteName.LockboxRecoveryCode,
    component: NewRecoveryCodeScreen,
    path: 'lockbox/recovery-code',
  },
  {
    name: RouteName.LockboxUpload,
    component: DocumentUploadScreen,
    path: 'lockbox/upload',
  },
  {
    name: RouteName.LockboxDoc,
    component: DocumentScreen,
    path: 'lockbox/docs/:docId',
  },
  {
    name: RouteName.LockboxDocEdit,
    component: DocumentEditScreen,
    path: 'lockbox/docs/:docId/edit',
  },
  {
    name: RouteName.LockboxViewer,
    component: DocumentViewerScreen,
    path: 'lockbox/docs/:docId/view',
  },
];

export const LOCKBOX_SCREENS = SCREENS.map(screen => ({
  ...screen,
  isAdminOnly: true,
}));
