import type {RepairTicket} from '../../domain/records';
import {useDataSelector} from '../../hooks';
import {isUnresolved, ticketsByItem} from '../../sync/effects/repairEffects';

export function useOpenTickets(itemId: string): RepairTicket[] {
  return useDataSelector(data =>
    ticketsByItem.find(data.tickets, itemId),
  ).filter(isUnresolved);
}
