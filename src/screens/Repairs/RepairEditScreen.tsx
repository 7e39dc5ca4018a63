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
  OutdatedNotice,
  RowCard,
  SaveFooter,
  Screen,
  SelectRow,
} from '../../components';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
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
  const {
    form,
    isOutdated,
    reloadForm,
    item,
    photo,
    saveAndLeave,
    confirmDeletion,
  } = useTicketForm(props);
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const {ticket} = props;

  return (
    <Screen
      title={t(ticket ? 'repairs.editTicket' : 'repairs.newTicket')}
      footer={<SaveFooter form={form} onSave={saveAndLeave} />}>
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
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
          onPress={confirmDeletion}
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
