import {useCallback} from 'react';
import {showErrorToast} from '../components/Toast';
import type {OperationRequest} from '../sync/operations/defineOperation';
import {useSession} from './useSession';

/** Resolves with whether the operations were stored. A failure is shown to the user. */
type Enqueue = (...requests: OperationRequest[]) => Promise<boolean>;

/** With `rejectedOperationId`, the first request takes the position of that rejected operation. */
export function useEnqueue(rejectedOperationId?: string): Enqueue {
  const {queue} = useSession().engine;
  return useCallback(
    async (...requests) => {
      try {
        await (rejectedOperationId
          ? queue.replaceOperation(rejectedOperationId, ...requests)
          : queue.enqueue(...requests));
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [queue, rejectedOperationId],
  );
}
