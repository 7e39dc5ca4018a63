import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RepairTicket} from '../../domain/records';
import {useCollection, usePendingOp, useRecordForm} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {
  createTicket,
  deleteTicket,
  updateTicket,
} from '../../sync/operations/repairs.operations';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import {closeRecordScreens} from '../Inventory/closeRecordScreens';
import {usePhotoDraft} from '../Photos/usePhotoDraft';
import {buildTicketSchema, toFormValues} from './ticketForm';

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
  const navigation = useNavigation();
  const items = useCollection('items');
  const input = {
    itemId,
    ...ticket,
    ...getRejectedInput(usePendingOp(operationId), createTicket, updateTicket),
  };
  const [ticketId] = useState(() => input.id ?? generateId());
  const photo = usePhotoDraft(
    {collection: 'tickets', recordId: ticketId},
    ticket?.photoUrl,
  );

  const recordForm = useRecordForm({
    storedValues: ticket && toFormValues(ticket),
    initialValues: toFormValues(input),
    validationSchema: buildTicketSchema(t, items),
    operationId,
    toFields: values => ({...values, issue: values.issue.trim()}),
    buildCreation: ({status, ...fields}) => [
      createTicket({id: ticketId, ...fields}),
      // A ticket is created open, so any other status is an edit.
      ...(status === 'open'
        ? []
        : [updateTicket({ticketId, changes: {status}})]),
    ],
    buildUpdate: changes => updateTicket({ticketId, changes}),
    attachment: {
      isChanged: photo.isChanged,
      save: (values, saveRecord) =>
        photo.saveWithRecord(items.get(values.itemId)?.name ?? '', saveRecord),
    },
  });

  const confirmDeletion = () =>
    recordForm.deleteAndLeave(
      deleteTicket({ticketId}),
      {title: t('repairs.delete.title'), message: t('repairs.delete.message')},
      () => closeRecordScreens(navigation, RouteName.RepairDetail),
    );

  return {
    ...recordForm,
    item: items.get(recordForm.form.values.itemId),
    photo,
    confirmDeletion,
  };
}
