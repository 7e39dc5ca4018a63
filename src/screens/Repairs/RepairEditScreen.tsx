import {useNavigation} from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormField,
  getFieldError,
  ItemPickerSheet,
  ItemRow,
  MissingRecordScreen,
  RowCard,
  Screen,
  SelectRow,
  useConfirm,
} from '../../components';
import {useEnqueue, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {deleteTicket} from '../../sync/operations/repairs.operations';
import {closeRecordScreens} from '../Inventory/closeRecordScreens';
import {PhotoField} from '../Photos/PhotoField';
import {TicketStatusField} from './TicketStatusField';
import {type TicketFormOptions, useTicketForm} from './useTicketForm';

export function RepairEditScreen({route}: ScreenProps<RouteName.RepairEdit>) {
  const {t} = useTranslation();
  const {ticketId, ...options} = route.params ?? {};
  const ticket = useRecord('tickets', ticketId);
  if (ticketId && !ticket) {
    return <MissingRecordScreen title={t('repairs.editTicket')} />;
  }
  return <TicketEditor ticket={ticket} {...options} />;
}

function TicketEditor(props: TicketFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const enqueue = useEnqueue();
  const {form, item, photo, leave} = useTicketForm(props);
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const {ticket} = props;

  const confirmDeletion = async (ticketId: string) => {
    const isConfirmed = await confirm({
      title: t('repairs.delete.title'),
      message: t('repairs.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leave(() => closeRecordScreens(navigation, RouteName.RepairDetail));
      await enqueue(deleteTicket({ticketId}));
    }
  };

  return (
    <Screen
      title={t(ticket ? 'repairs.editTicket' : 'repairs.newTicket')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <RowCard>
        {item ? (
          <ItemRow
            item={item}
            onPress={ticket ? null : () => setIsChoosingItem(true)}
          />
        ) : (
          <SelectRow
            icon={Package}
            label={t('repairs.fields.item')}
            placeholder={t('repairs.fields.chooseItem')}
            error={getFieldError(form, 'itemId')}
            onPress={() => setIsChoosingItem(true)}
          />
        )}
      </RowCard>
      <Card>
        <FormField
          form={form}
          name="issue"
          label={t('repairs.fields.issue')}
          placeholder={t('repairs.fields.issuePlaceholder')}
          multiline
        />
        <TicketStatusField
          item={item}
          value={form.values.status}
          onChange={status => form.setFieldValue('status', status)}
        />
      </Card>
      <PhotoField draft={photo} />
      {ticket && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('repairs.delete.action')}
          onPress={() => confirmDeletion(ticket.id)}
        />
      )}
      {isChoosingItem && (
        <ItemPickerSheet
          title={t('repairs.fields.item')}
          onSelect={({id}) => form.setFieldValue('itemId', id)}
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </Screen>
  );
}
