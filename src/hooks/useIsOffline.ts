import {useAppSelector} from './useSession';

export function useIsOffline(): boolean {
  return useAppSelector(state => state.syncStatus.connection === 'offline');
}
