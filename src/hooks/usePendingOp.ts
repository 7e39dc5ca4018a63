import {useState} from 'react';
import type {PendingOp} from '../sync/queue/PendingOp';
import {useSession} from './useSession';

/** Returns the operation that an editor reopens, as it was when the editor opened. */
export function usePendingOp(
  operationId: string | undefined,
): PendingOp | undefined {
  const {store} = useSession();
  const [operation] = useState(() =>
    store.getState().queue.find(({id}) => id === operationId),
  );
  return operation;
}
