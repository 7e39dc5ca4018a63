import {createGroupIndex} from '../../domain/indexes';
import type {Item, RepairTicket} from '../../domain/records';
import type {OperationContext} from '../operations/defineOperation';
import type {Draft} from '../view/Draft';
import {deleteThread} from './collaborationEffects';

export const ticketsByItem = createGroupIndex<RepairTicket>(
  ticket => ticket.itemId,
);

export function isUnresolved({status}: Pick<RepairTicket, 'status'>): boolean {
  return status === 'open' || status === 'in_progress';
}

export function needsRepair(draft: Draft, itemId: string): boolean {
  return draft.findRecords('tickets', ticketsByItem, itemId).some(isUnresolved);
}

export function openTicket(
  draft: Draft,
  ticket: Pick<RepairTicket, 'id' | 'itemId' | 'issue'>,
  {memberId, occurredAt}: OperationContext,
): void {
  const item = draft.getRecord('items', ticket.itemId);
  if (!item || draft.getRecord('tickets', ticket.id)) {
    return;
  }
  draft.insertRecord('tickets', {
    ...ticket,
    status: 'open',
    photoUrl: null,
    createdBy: memberId,
    createdAt: occurredAt,
  });
  refreshRepairStatus(draft, item.id);
}

/** Returns the status that an item's tickets give it while it is neither held nor retired. */
export function getUnheldStatus(draft: Draft, itemId: string): Item['status'] {
  return needsRepair(draft, itemId) ? 'in_repair' : 'available';
}

/** Moves the item into or out of repair. A checked-out or retired item keeps its status. */
export function refreshRepairStatus(draft: Draft, itemId: string): void {
  const item = draft.getRecord('items', itemId);
  const status = getUnheldStatus(draft, itemId);
  const isInStock =
    item?.status === 'available' || item?.status === 'in_repair';
  if (isInStock && item.status !== status) {
    draft.updateRecord('items', itemId, {status});
  }
}

export function removeTicket(draft: Draft, ticketId: string): void {
  deleteThread(draft, ticketId);
  draft.deleteRecord('tickets', ticketId);
}
