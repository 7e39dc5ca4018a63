import {useIsFocused, useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import Wrench from 'lucide-react-native/icons/wrench';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconTile,
  ListRow,
  MissingRecordScreen,
  RowCard,
  Screen,
  SyncPill,
} from '../../components';
import type {CommentParent} from '../../domain/comments';
import {notificationsByTarget} from '../../domain/notifications';
import {useDataSelector, useIsForeground} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {useColors} from '../../theme';
import {useMarkRead} from '../Notifications/useMarkRead';
import {CommentComposer} from './CommentComposer';
import {CommentsCard} from './CommentsCard';
import {getThreadSubject} from './threadSubject';
import {useComments} from './useComments';
import {useScrollToEnd} from './useScrollToEnd';

const PAGE_SIZE = 30;
const PARENT_ICONS = {shoot: Clapperboard, task: SquareCheck, ticket: Wrench};

export function CommentThreadScreen({
  route,
}: ScreenProps<RouteName.CommentThread>) {
  const {t} = useTranslation();
  const {parentType, parentId} = route.params;
  const subject = useDataSelector(data =>
    getThreadSubject(data, parentType, parentId),
  );
  if (subject === undefined) {
    return <MissingRecordScreen title={t('comments.title')} />;
  }
  return <CommentThread key={parentId} subject={subject} {...route.params} />;
}

function CommentThread({
  subject,
  ...parent
}: CommentParent & {subject: string}) {
  const {t} = useTranslation();
  const comments = useComments(parent.parentId);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const {scrollRef, scrollToEnd} = useScrollToEnd();
  useMarkThreadRead(parent.parentId);
  useEffect(scrollToEnd, [scrollToEnd]);

  return (
    <Screen
      title={t('comments.title')}
      actions={<SyncPill isHiddenWhenSynced />}
      scrollRef={scrollRef}
      footer={<CommentComposer {...parent} onSent={scrollToEnd} />}>
      <ParentCard subject={subject} {...parent} />
      {comments.length > shownCount && (
        <Button
          isCompact
          variant="plain"
          label={t('comments.showEarlier')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      <CommentsCard comments={comments.slice(-shownCount)} />
    </Screen>
  );
}

function ParentCard({
  subject,
  parentType,
  parentId,
}: CommentParent & {subject: string}) {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const openParent = {
    shoot: () =>
      navigation.navigate(RouteName.ShootDetail, {shootId: parentId}),
    task: () => navigation.navigate(RouteName.TaskDetail, {taskId: parentId}),
    ticket: () =>
      navigation.navigate(RouteName.RepairDetail, {ticketId: parentId}),
  }[parentType];
  return (
    <RowCard>
      <ListRow
        title={subject}
        subtitle={t(`comments.parentTypes.${parentType}`)}
        leading={<IconTile icon={PARENT_ICONS[parentType]} />}
        trailing={<ChevronRight color={colors.text} size={18} />}
        onPress={openParent}
      />
    </RowCard>
  );
}

function useMarkThreadRead(parentId: string): void {
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const notifications = useDataSelector(data =>
    notificationsByTarget.find(data.notifications, parentId),
  );
  // A rejected operation makes them unread again, which must not cause another attempt.
  const notificationCount = notifications.length;
  const markThreadRead = useEffectEvent(() => markRead(notifications));
  useEffect(() => {
    if (isFocused && isForeground) {
      markThreadRead();
    }
  }, [isFocused, isForeground, notificationCount]);
}
