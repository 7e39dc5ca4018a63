import {createBrowserRouter} from 'react-router';
import {AdminOnly} from './layout/AdminOnly';
import {Shell} from './layout/Shell';
import {AcceptInvitationPage} from './pages/auth/AcceptInvitationPage';
import {ForgotPasswordPage} from './pages/auth/ForgotPasswordPage';
import {ResetPasswordPage} from './pages/auth/ResetPasswordPage';
import {SignInPage} from './pages/auth/SignInPage';
import {BoardPage} from './pages/board/BoardPage';
import {CrashPage} from './pages/CrashPage';
import {ImportExportPage} from './pages/importExport/ImportExportPage';
import {LabelsPage} from './pages/labels/LabelsPage';
import {NotFoundPage} from './pages/NotFoundPage';
import {TeamPage} from './pages/team/TeamPage';
import {WorkspacePage} from './pages/workspace/WorkspacePage';

const adminRoutes = [
  {path: 'team', Component: TeamPage},
  {path: 'import-export', Component: ImportExportPage},
  {path: 'labels', Component: LabelsPage},
  {path: 'workspace', Component: WorkspacePage},
];

const signedInRoutes = [
  {index: true, Component: BoardPage},
  {Component: AdminOnly, children: adminRoutes},
  {path: '*', Component: NotFoundPage},
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      children: [
        {path: 'sign-in', Component: SignInPage},
        {path: 'forgot-password', Component: ForgotPasswordPage},
        {path: 'reset-password', Component: ResetPasswordPage},
        {path: 'accept-invitation', Component: AcceptInvitationPage},
        {Component: Shell, children: signedInRoutes},
      ],
    },
  ],
  {basename: import.meta.env.BASE_URL},
);
