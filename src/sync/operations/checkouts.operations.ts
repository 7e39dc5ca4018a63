import type {Collections} from '../../domain/records';
import type {Schemas} from '../../services/types';
import {
  closeLines,
  type NewCheckout,
  openCheckout,
  selectCheckoutItems,
} from '../effects/checkoutEffects';
import {openTicket} from '../effects/repairEffects';
import {defineOperation} from './defineOperation';

export interface ItemReturn {
  checkoutId: string;
  itemIds: string[];
  damageTickets?: (Schemas['TicketCreate'] & {id: string})[];
  missingItemIds?: string[];
}

function getFirstItemName(
  itemIds: string[],
  data: Collections,
): string | undefined {
  return data.items.get(itemIds[0])?.name;
}

export const createCheckout = defineOperation<NewCheckout>({
  type: 'checkout.create',
  collection: 'checkouts',
  buildRequest: checkout => ({
    method: 'POST',
    path: '/checkouts',
    body: checkout,
  }),
  apply(draft, checkout, context) {
    const items = selectCheckoutItems(
      draft,
      checkout,
      context,
      item => item.status === 'available',
    );
    openCheckout(draft, checkout, items, context);
  },
  getTitle: (t, {itemIds}, name) =>
    t('checkouts.operations.create', {count: itemIds.length, name}),
  getSubject: ({itemIds}, data) => getFirstItemName(itemIds, data),
  getCreatedIds: ({id}) => [id],
});

export const handOverItems = defineOperation<
  NewCheckout & {expectedHolderId: string}
>({
  type: 'checkout.handOver',
  collection: 'checkouts',
  buildRequest: handover => ({
    method: 'POST',
    path: '/handovers',
    body: handover,
  }),
  apply(draft, handover, context) {
    const items = selectCheckoutItems(
      draft,
      handover,
      context,
      item =>
        item.status === 'available' ||
        item.holderId === handover.expectedHolderId,
    );
    for (const {id, checkoutId} of items) {
      if (checkoutId) {
        closeLines(draft, checkoutId, [id]);
      }
    }
    openCheckout(draft, handover, items, context);
  },
  getTitle: (t, {itemIds}, name) =>
    t('checkouts.operations.handOver', {count: itemIds.length, name}),
  getSubject: ({itemIds}, data) => getFirstItemName(itemIds, data),
  getCreatedIds: ({id}) => [id],
});

export const returnItems = defineOperation<ItemReturn>({
  type: 'checkout.return',
  collection: 'checkouts',
  buildRequest: ({checkoutId, ...body}) => ({
    method: 'POST',
    path: `/checkouts/${checkoutId}/return`,
    body,
  }),
  apply(
    draft,
    {checkoutId, itemIds, damageTickets = [], missingItemIds = []},
    context,
  ) {
    closeLines(draft, checkoutId, itemIds);
    damageTickets.forEach(ticket => openTicket(draft, ticket, context));

    const checkout = draft.getRecord('checkouts', checkoutId);
    const flaggedIds = missingItemIds.filter(
      id => draft.getRecord('items', id)?.checkoutId === checkoutId,
    );
    if (checkout && flaggedIds.length > 0) {
      draft.updateRecord('checkouts', checkoutId, {
        missingItemIds: [
          ...new Set([...checkout.missingItemIds, ...flaggedIds]),
        ],
      });
    }
  },
  getTitle: (t, {itemIds, missingItemIds = []}, name) =>
    itemIds.length > 0
      ? t('checkouts.operations.return', {count: itemIds.length, name})
      : t('checkouts.operations.reportMissing', {
          count: missingItemIds.length,
          name,
        }),
  getSubject: ({itemIds, missingItemIds = []}, data) =>
    getFirstItemName([...itemIds, ...missingItemIds], data),
  getCreatedIds: ({damageTickets = []}) =>
    damageTickets.map(ticket => ticket.id),
});

export const changeDueDate = defineOperation<{
  checkoutId: string;
  dueAt: string | null;
}>({
  type: 'checkout.changeDueDate',
  collection: 'checkouts',
  buildRequest: ({checkoutId, dueAt}) => ({
    method: 'PUT',
    path: `/checkouts/${checkoutId}`,
    body: {dueAt},
  }),
  apply: (draft, {checkoutId, dueAt}) =>
    draft.updateRecord('checkouts', checkoutId, {dueAt}),
  getTitle: t => t('checkouts.operations.changeDueDate'),
});
