import {createContext} from 'react';
import type {SignOutReason} from '../../core/SessionManager';
import {useRequiredContext} from '../../hooks/useRequiredContext';

/** What the screens before sign-in share. */
interface AuthContextValue {
  /** Empty until the user has set one, in a build without a default server. */
  serverUrl: string;
  setServerUrl(serverUrl: string): void;
  /** Only a development build, whose default server is plain HTTP, accepts such an address. */
  allowsHttp: boolean;
  lastEmail: string;
  signOutReason: SignOutReason | undefined;
}

export const AuthContext = createContext<AuthContextValue | null>(null);

export function useAuthContext(): AuthContextValue {
  return useRequiredContext(AuthContext, 'AuthContext');
}
