import {createGroupIndex} from '../../domain/indexes';
import type {RepairTicket} from '../../domain/records';
import type {OperationContext} from '../operations/defineOperation';
import type {Draft} from '../view/Draft';

export const ticketsByItem = createGroupIndex<RepairTicket>(
  ticket => ticket.itemId,
);

export function isUnresolved({status}: RepairTicket): boolean {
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
  if (item.status === 'available') {
    draft.updateRecord('items', item.id, {status: 'in_repair'});
  }
}
