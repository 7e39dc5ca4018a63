import {shallowEqual} from 'react-redux';
import {hasExhaustedAttempts, isUnsynced} from '../sync/queue/PendingOp';
import {useAppSelector} from './useSession';

export interface SyncCounts {
  pendingCount: number;
  attentionCount: number;
}

export function useSyncCounts(): SyncCounts {
  return useAppSelector(
    ({queue}) => ({
      pendingCount: queue.filter(isUnsynced).length,
      attentionCount: queue.filter(
        operation => operation.rejection || hasExhaustedAttempts(operation),
      ).length,
    }),
    shallowEqual,
  );
}
