import {createContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {RootState} from '../core/rootReducer';
import type {Session} from '../core/Session';
import type {SessionManager} from '../core/SessionManager';
import {useRequiredContext} from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch;
