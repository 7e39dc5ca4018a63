import type {TFunction} from 'i18next';
import {object, string} from 'yup';
import type {Collection} from '../../domain/Collection';
import type {Item, RepairTicket} from '../../domain/records';
import {buildRequiredText, MAX_TEXT_LENGTH} from '../../utils/validation';

type TicketFormValues = Pick<RepairTicket, 'itemId' | 'issue' | 'status'>;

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
