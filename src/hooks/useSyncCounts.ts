import {shallowEqual} from 'react-redux';
import {
  selectFailedPhotoCount,
  selectPendingPhotoCount,
} from '../sync/photos/photoUploads.slice';
import {isUnsynced, needsAttention} from '../sync/queue/PendingOp';
import {useAppSelector} from './useSession';

export interface SyncCounts {
  /** Operations and photos that have not reached the server. */
  pendingCount: number;
  attentionCount: number;
}

export function useSyncCounts(): SyncCounts {
  return useAppSelector(
    state => ({
      pendingCount:
        state.queue.filter(isUnsynced).length + selectPendingPhotoCount(state),
      attentionCount:
        state.queue.filter(needsAttention).length +
        selectFailedPhotoCount(state),
    }),
    shallowEqual,
  );
}
