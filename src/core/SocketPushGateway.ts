import type {PushGateway, PushMessage, PushProvider} from '../device/push';
import {sortOldestFirst} from '../domain/chronology';
import {findUnreadNotifications} from '../domain/notifications';
import {pushActions} from '../screens/Notifications/push.slice';
import {storePushToken} from '../services/notifications.api';
import type {Session} from './Session';

// Android drops an app's notifications beyond about 25. The list in the app has all of them.
const MAX_BACKLOG_COUNT = 20;

type MessageHandler = (message: PushMessage) => void;

/**
 * Push without a vendor. The server stores a notification and emits an event on the member's
 * Socket.IO room, which causes a pull. Each unread notification in the replica is delivered once,
 * so one that was sent while the phone was offline or closed arrives with the next pull.
 */
class SocketPushGateway implements PushGateway {
  private readonly handlers = new Set<MessageHandler>();
  private unsubscribeFromEngine: (() => void) | undefined;
  private checkedNotifications: readonly PushMessage[] | undefined;

  constructor(private readonly session: Session) {}

  register(token: string): Promise<void> {
    return storePushToken(this.session.api, token);
  }

  onMessage(handler: MessageHandler): () => void {
    this.handlers.add(handler);
    this.unsubscribeFromEngine ??= this.session.engine.subscribe(() =>
      this.deliverNewMessages(),
    );
    this.deliverNewMessages();
    return () => {
      this.handlers.delete(handler);
      if (this.handlers.size === 0) {
        this.unsubscribeFromEngine?.();
        this.unsubscribeFromEngine = undefined;
      }
    };
  }

  private deliverNewMessages(): void {
    const {engine, store} = this.session;
    const {isComplete, notifications} = engine.getData();
    const unreadNotifications = findUnreadNotifications(notifications);
    if (!isComplete || unreadNotifications === this.checkedNotifications) {
      return;
    }
    this.checkedNotifications = unreadNotifications;

    const deliveredIds = new Set(store.getState().push.deliveredIds);
    const messages = unreadNotifications.filter(
      ({id}) => !deliveredIds.has(id),
    );
    if (messages.length > 0) {
      store.dispatch(
        pushActions.setDeliveredIds(unreadNotifications.map(({id}) => id)),
      );
      for (const message of sortOldestFirst(messages).slice(
        -MAX_BACKLOG_COUNT,
      )) {
        this.handlers.forEach(handler => handler(message));
      }
    }
  }
}

export const socketPush: PushProvider = {
  openGateway: session => new SocketPushGateway(session),
};
