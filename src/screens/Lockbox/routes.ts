import type {ScreenDefinition} from '../../navigation/types';
import {DocumentEditScreen} from './DocumentEditScreen';
import {DocumentScreen} from './DocumentScreen';
import {DocumentUploadScreen} from './DocumentUploadScreen';
import {DocumentViewerScreen} from './DocumentViewerScreen';
import {LockboxScreen} from './LockboxScreen';
import {LockboxSetUpScreen} from './LockboxSetUpScreen';
import {NewRecoveryCodeScreen} from './NewRecoveryCodeScreen';

export type LockboxRoutes = {
  Lockbox: undefined;
  LockboxSetUp: undefined;
  LockboxRecoveryCode: undefined;
  LockboxUpload: undefined;
  LockboxDoc: {docId: string};
  LockboxDocEdit: {docId: string};
  LockboxViewer: {docId: string};
};

const SCREENS: ScreenDefinition[] = [
  {name: 'Lockbox', component: LockboxScreen, path: 'lockbox'},
  {name: 'LockboxSetUp', component: LockboxSetUpScreen, path: 'lockbox/set-up'},
  {
    name: 'LockboxRecoveryCode',
    component: NewRecoveryCodeScreen,
    path: 'lockbox/recovery-code',
  },
  {
    name: 'LockboxUpload',
    component: DocumentUploadScreen,
    path: 'lockbox/upload',
  },
  {name: 'LockboxDoc', component: DocumentScreen, path: 'lockbox/docs/:docId'},
  {
    name: 'LockboxDocEdit',
    component: DocumentEditScreen,
    path: 'lockbox/docs/:docId/edit',
  },
  {
    name: 'LockboxViewer',
    component: DocumentViewerScreen,
    path: 'lockbox/docs/:docId/view',
  },
];

export const LOCKBOX_SCREENS = SCREENS.map(screen => ({
  ...screen,
  isAdminOnly: true,
}));
