import type {Collections} from '../../domain/records';
import type {Schemas} from '../../services/types';
import {getItemName} from '../effects/itemEffects';
import {
  openTicket,
  refreshRepairStatus,
  removeTicket,
} from '../effects/repairEffects';
import {defineOperation} from './defineOperation';

function getTicketItemName(
  {ticketId}: {ticketId: string},
  data: Collections,
): string | undefined {
  return data.items.get(data.tickets.get(ticketId)?.itemId)?.name;
}

export const createTicket = defineOperation<
  Schemas['TicketCreate'] & {id: string}
>({
  type: 'ticket.create',
  collection: 'tickets',
  buildRequest: ticket => ({method: 'POST', path: '/tickets', body: ticket}),
  apply: openTicket,
  getTitle: (t, _, name) => t('repairs.operations.create', {name}),
  getSubject: getItemName,
  getCreatedIds: ({id}) => [id],
});

export const updateTicket = defineOperation<{
  ticketId: string;
  changes: Schemas['TicketUpdate'];
}>({
  type: 'ticket.update',
  collection: 'tickets',
  buildRequest: ({ticketId, changes}) => ({
    method: 'PUT',
    path: `/tickets/${ticketId}`,
    body: changes,
  }),
  apply(draft, {ticketId, changes}) {
    const ticket = draft.getRecord('tickets', ticketId);
    const item = draft.getRecord('items', ticket?.itemId);
    const retiresItem =
      changes.status === 'scrapped' && ticket?.status !== 'scrapped';
    if (!item || (retiresItem && item.status === 'checked_out')) {
      return;
    }
    draft.updateRecord('tickets', ticketId, changes);
    if (retiresItem) {
      draft.updateRecord('items', item.id, {status: 'retired'});
    }
    refreshRepairStatus(draft, item.id);
  },
  getTitle: (t, _, name) => t('repairs.operations.update', {name}),
  getSubject: getTicketItemName,
});

export const deleteTicket = defineOperation<{ticketId: string}>({
  type: 'ticket.delete',
  collection: 'tickets',
  buildRequest: ({ticketId}) => ({
    method: 'DELETE',
    path: `/tickets/${ticketId}`,
  }),
  apply(draft, {ticketId}) {
    const ticket = draft.getRecord('tickets', ticketId);
    if (ticket) {
      removeTicket(draft, ticketId);
      refreshRepairStatus(draft, ticket.itemId);
    }
  },
  getTitle: (t, _, name) => t('repairs.operations.delete', {name}),
  getSubject: getTicketItemName,
});
