import {
  isOperationOf,
  type Operation,
} from '../sync/operations/defineOperation';
import type {PendingOp} from '../sync/queue/PendingOp';

/** Returns what the user had entered, if `operation` is a `create` or an `update`. */
export function getRejectedInput<
  Creation,
  Update extends {changes: Partial<Creation>},
>(
  operation: PendingOp | undefined,
  create: Operation<Creation>,
  update: Operation<Update>,
): Partial<Creation> {
  if (isOperationOf(operation, create)) {
    return operation.payload;
  }
  return isOperationOf(operation, update) ? operation.payload.changes : {};
}

/** Returns an editor's `getParamsToReopen`. `idKey` names the record in the payload and the route. */
export function createReopenParamsGetter<
  Creation,
  Update,
  IdKey extends keyof Update,
>(
  create: Operation<Creation>,
  update: Operation<Update>,
  idKey: IdKey,
): (operation: PendingOp) => {operationId: string} | undefined {
  return operation => {
    if (isOperationOf(operation, update)) {
      return {operationId: operation.id, [idKey]: operation.payload[idKey]};
    }
    return isOperationOf(operation, create)
      ? {operationId: operation.id}
      : undefined;
  };
}
