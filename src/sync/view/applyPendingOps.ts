import type {CollectionName, Collections} from '../../domain/records';
import {getOperationDefinition} from '../operations/registry';
import {isUnsynced, type PendingOp} from '../queue/PendingOp';
import {buildCollections} from '../replica/collections';
import type {Replica} from '../replica/ReplicaSlot';
import {applyOverlay} from './applyOverlay';
import {Draft, type Overlay} from './Draft';

/** What the screens show: the replica with the pending operations applied. */
export type WorkspaceData = Collections & {
  /** The records that a pending operation changes. */
  pendingIds: ReadonlySet<string>;
  /** False until the first sync has finished. */
  isComplete: boolean;
};

export interface View {
  replica: Replica;
  queue: readonly PendingOp[];
  /** Those of `queue` that are applied. */
  operations: readonly PendingOp[];
  overlays: ReadonlyMap<CollectionName, Overlay>;
  data: WorkspaceData;
}

const NO_OVERLAY: Overlay = new Map();

/** Records and collections that are equal to those of `previous` keep their identity. */
export function applyPendingOps(
  replica: Replica,
  queue: readonly PendingOp[],
  memberId: string,
  previous?: View,
): View {
  const operations = queue.filter(isUnsynced);
  const base =
    previous && canContinue(previous, replica, operations)
      ? previous
      : undefined;
  if (base?.operations.length === operations.length) {
    return {...base, queue};
  }

  const draft = new Draft(replica.collections, base?.overlays);
  for (const operation of operations.slice(base?.operations.length)) {
    getOperationDefinition(operation).apply(draft, operation.payload, {
      memberId,
      occurredAt: operation.createdAt,
      clientOpId: operation.clientOpId,
      rejectedItemIds: new Set(
        operation.rejection?.lines?.map(line => line.itemId),
      ),
    });
  }

  const pendingIds = new Set<string>();
  const collections = buildCollections(name => {
    const overlay = draft.overlays.get(name) ?? NO_OVERLAY;
    overlay.forEach((_, id) => pendingIds.add(id));
    return applyOverlay(
      replica.collections[name],
      overlay,
      previous && {
        base: previous.replica.collections[name],
        overlay: previous.overlays.get(name) ?? NO_OVERLAY,
        result: previous.data[name],
      },
    );
  });

  const data = {...collections, pendingIds, isComplete: replica.isComplete};
  return {replica, queue, operations, overlays: draft.overlays, data};
}

/** Returns whether `view` holds the effects of the first `operations`, and of nothing else. */
function canContinue(
  view: View,
  replica: Replica,
  operations: readonly PendingOp[],
): boolean {
  return (
    view.replica === replica &&
    view.operations.every(
      ({clientOpId, rejection}, index) =>
        clientOpId === operations[index]?.clientOpId &&
        rejection === operations[index].rejection,
    )
  );
}
