import {replaceEqualDeep} from '@tanstack/react-query';
import type {Collection, Identified} from '../../domain/Collection';
import type {CollectionName, Collections} from '../../domain/records';
import {getOperationDefinition} from '../operations/registry';
import {isUnsynced, type PendingOp} from '../queue/PendingOp';
import {buildCollections} from '../replica/collections';
import type {Replica} from '../replica/ReplicaSlot';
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
  const draft = new Draft(replica.collections);
  for (const operation of queue.filter(isUnsynced)) {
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
    const isSameOverlay = reuseEqualRecords(
      overlay,
      previous?.overlays.get(name) ?? NO_OVERLAY,
    );
    const base = replica.collections[name];
    return isSameOverlay && base === previous?.replica.collections[name]
      ? previous.data[name]
      : applyOverlay(base, overlay);
  });

  const data = {...collections, pendingIds, isComplete: replica.isComplete};
  return {replica, queue, overlays: draft.overlays, data};
}

/** Replaces each record of `overlay` by its equal in `previous`. Returns whether all had one. */
function reuseEqualRecords(overlay: Overlay, previous: Overlay): boolean {
  let isSame = overlay.size === previous.size;
  overlay.forEach((record, id) => {
    const previousRecord = previous.get(id);
    if (record && previousRecord && isSameRecord(record, previousRecord)) {
      overlay.set(id, previousRecord);
    } else if (record !== previousRecord) {
      isSame = false;
    }
  });
  return isSame;
}

function isSameRecord(first: object, second: object): boolean {
  const secondValues = Object.values(second);
  return Object.values(first).every((value, index) => {
    const secondValue = secondValues[index];
    return (
      value === secondValue || replaceEqualDeep(value, secondValue) === value
    );
  });
}

function applyOverlay(
  base: Collection<Identified>,
  overlay: Overlay,
): Collection<Identified> {
  const records: Identified[] = [];
  const deletedIds: string[] = [];
  overlay.forEach((record, id) =>
    record ? records.push(record) : deletedIds.push(id),
  );
  return base.applyChanges(records, deletedIds);
}
