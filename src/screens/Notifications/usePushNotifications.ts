import {useLinkTo} from '@react-navigation/native';
import i18next from 'i18next';
import {useEffect, useMemo, useRef} from 'react';
import {joinDetails} from '../../components';
import type {PushGateway} from '../../device/push';
import {
  findUnreadNotifications,
  getNotificationPath,
} from '../../domain/notifications';
import {
  useAppSelector,
  useDataSelector,
  useDevice,
  useSession,
} from '../../hooks';
import {ApiError} from '../../services/ApiError';
import {generateId} from '../../utils/ids';
import {getNotificationSubject, getNotificationTitle} from './notificationText';
import {pushActions} from './push.slice';
import {useMarkRead} from './useMarkRead';

/** Shows each push as a notification of the phone, and opens what a tapped one concerns. */
export function usePushNotifications(): void {
  const {push} = useDevice();
  const session = useSession();
  const gateway = useMemo(() => push.openGateway(session), [push, session]);
  useTokenRegistration(gateway);
  useMessageDisplay(gateway);
  useReadDismissal();
  usePressNavigation();
}

/** Registers once for each start of the app. A failure is repeated on the next connection. */
function useTokenRegistration(gateway: PushGateway): void {
  const {crashReporter} = useDevice();
  const {store} = useSession();
  const isOnline = useAppSelector(
    state => state.syncStatus.connection === 'online',
  );
  const registeredGateway = useRef<PushGateway>(null);

  useEffect(() => {
    if (!isOnline || registeredGateway.current === gateway) {
      return;
    }
    const token = store.getState().push.token ?? generateId();
    store.dispatch(pushActions.setToken(token));
    registeredGateway.current = gateway;
    gateway.register(token).catch(error => {
      registeredGateway.current = null;
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error);
      }
    });
  }, [crashReporter, gateway, isOnline, store]);
}

function useMessageDisplay(gateway: PushGateway): void {
  const {crashReporter, localNotifications} = useDevice();
  const {engine} = useSession();
  // Nobody can send a push to a lone member, so they are not asked for the permission.
  const hasTeammates = useDataSelector(data => data.members.size > 1);

  useEffect(() => {
    if (!hasTeammates) {
      return;
    }
    const reportError = (error: unknown) => crashReporter.reportError(error);
    const permission = localNotifications
      .requestPermission()
      .catch(reportError);
    return gateway.onMessage(async message => {
      await permission;
      const data = engine.getData();
      await localNotifications
        .showNotification({
          id: message.id,
          title: joinDetails([
            getNotificationTitle(i18next.t, data, message),
            getNotificationSubject(data, message),
          ]),
          body: message.text,
          path: getNotificationPath(message),
        })
        .catch(reportError);
    });
  }, [crashReporter, engine, gateway, hasTeammates, localNotifications]);
}

/** Removes a notification from the phone's tray once it is read or deleted, on any phone. */
function useReadDismissal(): void {
  const {crashReporter, localNotifications} = useDevice();
  const unreadNotifications = useDataSelector(data =>
    findUnreadNotifications(data.notifications),
  );
  const previousIds = useRef(new Set<string>());

  useEffect(() => {
    const unreadIds = new Set(unreadNotifications.map(({id}) => id));
    for (const id of previousIds.current) {
      if (!unreadIds.has(id)) {
        localNotifications
          .cancelNotification(id)
          .catch(error => crashReporter.reportError(error));
      }
    }
    previousIds.current = unreadIds;
  }, [crashReporter, localNotifications, unreadNotifications]);
}

/** Also handles the taps on due reminders, which carry a path too. */
function usePressNavigation(): void {
  const {localNotifications} = useDevice();
  const {engine} = useSession();
  const linkTo = useLinkTo();
  const markRead = useMarkRead();

  useEffect(
    () =>
      localNotifications.onPress(path => {
        markRead(
          findUnreadNotifications(engine.getData().notifications).filter(
            notification => getNotificationPath(notification) === path,
          ),
        );
        linkTo(`/${path}`);
      }),
    [engine, linkTo, localNotifications, markRead],
  );
}
