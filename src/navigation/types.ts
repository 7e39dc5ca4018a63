import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {PendingOp} from '../sync/queue/PendingOp';
import type {AuthRouteName, RouteName} from './routeNames';
import type {AppRoutes} from './screens';

export type AuthRoutes = {
  [AuthRouteName.SignIn]: undefined;
  [AuthRouteName.SignUp]: undefined;
  [AuthRouteName.ForgotPassword]: {email?: string} | undefined;
};

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  AppRoutes,
  Name
>;

export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** The path of deep links and notifications, such as `items/:itemId`. */
    path?: string;
    /** A member's navigator does not have this screen. */
    isAdminOnly?: boolean;
    /** Opening it with another id adds a screen, in place of changing the one on top. */
    getId?(route: {params?: object}): string;
    /** For an editor: the parameters that reopen a rejected `operation`, if it edits that kind. */
    getParamsToReopen?(operation: PendingOp): AppRoutes[Name] | undefined;
  };
}[RouteName];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes, AuthRoutes {}
  }
}
