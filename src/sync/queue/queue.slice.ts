import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PendingOp, Rejection} from './PendingOp';

type OperationChange = Pick<PendingOp, 'id'> & Partial<PendingOp>;

function changeOperation(queue: PendingOp[], change: OperationChange): void {
  const operation = queue.find(({id}) => id === change.id);
  if (operation) {
    Object.assign(operation, change);
  }
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as PendingOp[],
  reducers: {
    addOperations(queue, action: PayloadAction<PendingOp[]>) {
      queue.push(...action.payload);
    },
    changeOperations(queue, action: PayloadAction<OperationChange[]>) {
      action.payload.forEach(change => changeOperation(queue, change));
    },
    removeOperations: (queue, action: PayloadAction<string[]>) =>
      queue.filter(({id}) => !action.payload.includes(id)),
    insertOperation(
      queue,
      action: PayloadAction<{operation: PendingOp; index: number}>,
    ) {
      queue.splice(action.payload.index, 0, action.payload.operation);
    },
    countAttempt(queue, action: PayloadAction<PendingOp>) {
      changeOperation(queue, {
        id: action.payload.id,
        attempts: action.payload.attempts + 1,
      });
    },
    recordResponse(
      queue,
      action: PayloadAction<{
        id: string;
        status: 'acknowledged' | 'rejected';
        rejection?: Rejection;
      }>,
    ) {
      changeOperation(queue, action.payload);
    },
    /** Drops operations that the replica now holds, except those with lines to show. */
    settleOperations(queue, action: PayloadAction<string[]>) {
      const settledIds = new Set(action.payload);
      return queue.flatMap(operation => {
        if (!settledIds.has(operation.id)) {
          return operation;
        }
        return operation.rejection
          ? {...operation, status: 'settled' as const}
          : [];
      });
    },
  },
});

export const queueActions = queueSlice.actions;
