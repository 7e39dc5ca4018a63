import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  HeaderButton,
  ListScreen,
  Notice,
  SyncPill,
} from '../../components';
import {sortOldestFirst} from '../../domain/chronology';
import {findUnreadNotifications} from '../../domain/notifications';
import {useCollection, useDevice, useIsForeground} from '../../hooks';
import {flattenSections} from '../../utils/listSections';
import {NotificationRow} from './NotificationRow';
import {useMarkRead} from './useMarkRead';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const notifications = useCollection('notifications');
  const markRead = useMarkRead();
  const isPermissionDenied = useIsPermissionDenied();
  const unreadNotifications = findUnreadNotifications(notifications);

  const rows = useMemo(() => {
    const newestFirst = sortOldestFirst(notifications.getAll()).reverse();
    return flattenSections([
      {
        title: t('notifications.unread'),
        rows: newestFirst.filter(({readAt}) => !readAt),
      },
      {
        title: t('notifications.read'),
        rows: newestFirst.filter(({readAt}) => readAt),
      },
    ]);
  }, [notifications, t]);

  return (
    <ListScreen
      title={t('navigation.sections.Notifications')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          {unreadNotifications.length > 0 && (
            <HeaderButton
              icon={CheckCheck}
              label={t('notifications.markAllRead')}
              onPress={() => markRead(unreadNotifications)}
            />
          )}
        </>
      }
      listHeader={
        isPermissionDenied && (
          <Card>
            <Notice
              tone="warning"
              icon={BellOff}
              title={t('notifications.denied.title')}
              text={t('notifications.denied.hint')}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('common.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          </Card>
        )
      }
      rows={rows}
      renderRow={notification => (
        <NotificationRow notification={notification} />
      )}
      emptyState={
        <EmptyState
          icon={Bell}
          title={t('notifications.empty.title')}
          hint={t('notifications.empty.hint')}
        />
      }
    />
  );
}

/** Checks again on each return to the app, which may be from the phone's settings. */
function useIsPermissionDenied(): boolean {
  const {crashReporter, localNotifications} = useDevice();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    if (isForeground) {
      localNotifications
        .isPermissionDenied()
        .then(setIsDenied, error => crashReporter.reportError(error));
    }
  }, [crashReporter, isForeground, localNotifications]);
  return isDenied;
}
