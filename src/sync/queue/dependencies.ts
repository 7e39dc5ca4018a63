import {getOperationDefinition} from '../operations/registry';
import type {PendingOp} from './PendingOp';

function getCreatedIds(operation: PendingOp): readonly string[] {
  return (
    getOperationDefinition(operation).getCreatedIds?.(operation.payload) ?? []
  );
}

export function refersToRecord(
  operation: PendingOp,
  recordId: string,
): boolean {
  return JSON.stringify(operation.payload).includes(recordId);
}

/**
 * Maps the id of each queued operation that refers to a record which was never created, directly
 * or through another operation, to the operation that failed to create that record.
 */
export function findBlockers(
  queue: readonly PendingOp[],
  hasFailed: (operation: PendingOp) => boolean = ({status}) =>
    status === 'rejected',
): Map<string, PendingOp> {
  const blockers = new Map<string, PendingOp>();
  const missingRecords: {recordId: string; cause: PendingOp}[] = [];

  for (const operation of queue) {
    let cause = hasFailed(operation) ? operation : undefined;
    if (!cause && operation.status === 'queued') {
      cause = missingRecords.find(({recordId}) =>
        refersToRecord(operation, recordId),
      )?.cause;
      if (cause) {
        blockers.set(operation.id, cause);
      }
    }
    if (cause) {
      missingRecords.push(
        ...getCreatedIds(operation).map(recordId => ({recordId, cause})),
      );
    }
  }
  return blockers;
}
