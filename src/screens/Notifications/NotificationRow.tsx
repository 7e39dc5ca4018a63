import {useLinkTo} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, joinDetails, Text, Touchable} from '../../components';
import {
  getNotificationPath,
  type Notification,
} from '../../domain/notifications';
import {useDataSelector, useRecord} from '../../hooks';
import {createStyles, radii, spacing} from '../../theme';
import {formatDateTime} from '../../utils/dates';
import {getNotificationSubject, getNotificationTitle} from './notificationText';
import {useMarkRead} from './useMarkRead';

export function NotificationRow({notification}: {notification: Notification}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const linkTo = useLinkTo();
  const markRead = useMarkRead();
  const actor = useRecord('members', notification.actorId);
  const title = useDataSelector(data =>
    getNotificationTitle(t, data, notification),
  );
  const subject = useDataSelector(data =>
    getNotificationSubject(data, notification),
  );
  const isUnread = !notification.readAt;

  const openNotification = () => {
    markRead([notification]);
    linkTo(`/${getNotificationPath(notification)}`);
  };

  return (
    <Touchable onPress={openNotification} style={styles.row}>
      <Avatar name={actor?.name ?? ''} />
      <View style={styles.content}>
        <Text variant={isUnread ? 'row' : 'label'} numberOfLines={2}>
          {title}
        </Text>
        <Text isMuted={!isUnread} numberOfLines={2}>
          {notification.text}
        </Text>
        <Text variant="caption" isMuted numberOfLines={2}>
          {joinDetails([formatDateTime(notification.createdAt), subject])}
        </Text>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {paddingVertical: spacing.md, flexDirection: 'row', gap: spacing.md},
  content: {flex: 1, gap: 2},
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
