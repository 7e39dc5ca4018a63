import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Divider,
  HeaderButton,
  ItemRow,
  joinDetails,
  MissingRecordScreen,
  PendingPill,
  RowCard,
  Screen,
  SyncPill,
  Text,
} from '../../components';
import {PhotoTile} from '../../components/items/ItemThumbnail';
import {usePhotoSource} from '../../components/Photo';
import {useEnqueue, useIsPending, usePersonName, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {updateTicket} from '../../sync/operations/repairs.operations';
import {spacing} from '../../theme';
import {formatDateTime} from '../../utils/dates';
import {CommentComposer} from '../Comments/CommentComposer';
import {CommentsSection} from '../Comments/CommentsSection';
import {useScrollToEnd} from '../Comments/useScrollToEnd';
import {PhotoViewer} from '../Photos/PhotoViewer';
import {TicketStatusField} from './TicketStatusField';

const PHOTO_SIZE = 84;

export function RepairDetailScreen({
  navigation,
  route,
}: ScreenProps<RouteName.RepairDetail>) {
  const {t} = useTranslation();
  const {ticketId} = route.params;
  const enqueue = useEnqueue();
  const ticket = useRecord('tickets', ticketId);
  const item = useRecord('items', ticket?.itemId);
  const authorName = usePersonName(ticket?.createdBy);
  const isPending = useIsPending(ticketId);
  const photoSource = usePhotoSource(ticket);
  const {scrollRef, scrollToEnd} = useScrollToEnd();
  if (!ticket || !item) {
    return <MissingRecordScreen title={t('repairs.ticket')} />;
  }

  return (
    <Screen
      hasGradient
      title={t('repairs.ticket')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Pencil}
            label={t('repairs.editTicket')}
            onPress={() =>
              navigation.navigate(RouteName.RepairEdit, {ticketId})
            }
          />
        </>
      }
      scrollRef={scrollRef}
      footer={
        <CommentComposer
          key={ticketId}
          parentType="ticket"
          parentId={ticketId}
          onSent={scrollToEnd}
        />
      }>
      <RowCard>
        <ItemRow item={item} />
      </RowCard>
      <Card>
        <View style={styles.report}>
          <View style={styles.issue}>
            <Text variant="row" selectable>
              {ticket.issue}
            </Text>
            <Text variant="caption" isMuted>
              {joinDetails([authorName, formatDateTime(ticket.createdAt)])}
            </Text>
            {isPending && <PendingPill />}
          </View>
          {photoSource && (
            <PhotoViewer title={item.name} source={photoSource}>
              <PhotoTile source={photoSource} icon={Camera} size={PHOTO_SIZE} />
            </PhotoViewer>
          )}
        </View>
        <Divider />
        <TicketStatusField
          item={item}
          value={ticket.status}
          onChange={status =>
            enqueue(updateTicket({ticketId, changes: {status}}))
          }
        />
      </Card>
      <CommentsSection parentType="ticket" parentId={ticketId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  issue: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
});
