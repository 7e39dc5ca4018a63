import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RepairTicket} from '../../domain/records';
import {
  useCollection,
  useDiscardGuard,
  useEnqueue,
  usePendingOp,
} from '../../hooks';
import {
  createTicket,
  updateTicket,
} from '../../sync/operations/repairs.operations';
import {hasChanges, pickChanges} from '../../utils/forms';
import {generateId} from '../../utils/ids';
import {usePhotoDraft} from '../Photos/usePhotoDraft';
import {
  buildTicketSchema,
  getRejectedInput,
  type TicketFormValues,
  toFormValues,
} from './ticketForm';

export interface TicketFormOptions {
  ticket: RepairTicket | undefined;
  /** The item that a new ticket starts with. */
  itemId?: string;
  operationId?: string;
}

export function useTicketForm({
  ticket,
  itemId,
  operationId,
}: TicketFormOptions) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const enqueue = useEnqueue(operationId);
  const rejectedInput = getRejectedInput(usePendingOp(operationId));
  const [original] = useState(ticket);
  const [ticketId] = useState(
    () => ticket?.id ?? rejectedInput.id ?? generateId(),
  );
  const photo = usePhotoDraft(
    {collection: 'tickets', recordId: ticketId},
    ticket?.photoUrl,
  );

  const buildRequests = (values: TicketFormValues) => {
    const issue = values.issue.trim();
    // A ticket is created open, so any other status is an edit.
    const saved = original ?? {issue, status: 'open' as const};
    const changes = pickChanges(
      {issue: saved.issue, status: saved.status},
      {issue, status: values.status},
    );
    return [
      ...(original
        ? []
        : [createTicket({id: ticketId, itemId: values.itemId, issue})]),
      ...(hasChanges(changes) ? [updateTicket({ticketId, changes})] : []),
    ];
  };

  const form = useFormik({
    initialValues: toFormValues({itemId, ...original, ...rejectedInput}),
    validationSchema: buildTicketSchema(t, items),
    async onSubmit(values) {
      const saveTicket = () => enqueue(...buildRequests(values));
      if (
        await photo.saveWithRecord(
          items.get(values.itemId)?.name ?? '',
          saveTicket,
        )
      ) {
        leave();
      }
    },
  });
  const leave = useDiscardGuard(form.dirty || photo.isChanged);
  return {form, item: items.get(form.values.itemId), photo, leave};
}
