import type {TFunction} from 'i18next';
import {object, string} from 'yup';
import type {Collection} from '../../domain/Collection';
import type {Item, RepairTicket} from '../../domain/records';
import {isOperationOf} from '../../sync/operations/defineOperation';
import {
  createTicket,
  updateTicket,
} from '../../sync/operations/repairs.operations';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {buildRequiredText, MAX_TEXT_LENGTH} from '../../utils/validation';

export type TicketFormValues = Pick<
  RepairTicket,
  'itemId' | 'issue' | 'status'
>;

export function toFormValues(ticket: Partial<RepairTicket>): TicketFormValues {
  return {
    itemId: ticket.itemId ?? '',
    issue: ticket.issue ?? '',
    status: ticket.status ?? 'open',
  };
}

export function buildTicketSchema(t: TFunction, items: Collection<Item>) {
  return object({
    itemId: string().test(
      'exists',
      t('repairs.itemRequired'),
      itemId => !!items.get(itemId),
    ),
    issue: buildRequiredText(t, MAX_TEXT_LENGTH),
  });
}

/** Returns what the user had entered for a rejected creation or edit. */
export function getRejectedInput(
  operation: PendingOp | undefined,
): Partial<RepairTicket> {
  if (isOperationOf(operation, createTicket)) {
    return operation.payload;
  }
  return isOperationOf(operation, updateTicket)
    ? operation.payload.changes
    : {};
}

export function getRepairEditParams(operation: PendingOp) {
  if (isOperationOf(operation, updateTicket)) {
    return {operationId: operation.id, ticketId: operation.payload.ticketId};
  }
  return isOperationOf(operation, createTicket)
    ? {operationId: operation.id}
    : undefined;
}
