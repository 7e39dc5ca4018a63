import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemRow, PendingPill, Pill} from '../../components';
import type {RepairTicket} from '../../domain/records';
import {useIsPending, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {Tone} from '../../theme';
import {formatShortDate} from '../../utils/dates';

const TONES: Record<RepairTicket['status'], Tone> = {
  open: 'warning',
  in_progress: 'info',
  fixed: 'success',
  scrapped: 'neutral',
};

export const TicketRow = memo(({ticket}: {ticket: RepairTicket}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const item = useRecord('items', ticket.itemId);
  const isPending = useIsPending(ticket.id);
  return item ? (
    <ItemRow
      item={item}
      subtitle={[formatShortDate(ticket.createdAt), ticket.issue]}
      trailing={
        isPending ? (
          <PendingPill />
        ) : (
          <Pill
            tone={TONES[ticket.status]}
            label={t(`repairs.status.${ticket.status}`)}
          />
        )
      }
      onPress={() =>
        navigation.navigate(RouteName.RepairDetail, {ticketId: ticket.id})
      }
    />
  ) : null;
});
