import type {Session} from '../core/Session';
import type {Notification} from '../domain/notifications';

export type PushMessage = Notification;

export interface PushGateway {
  /** Stores `token` as the member's push token. */
  register(token: string): Promise<void>;
  /** Calls `handler` once for each push to the member. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export interface PushProvider {
  /** Returns the gateway of the signed-in member. */
  openGateway(session: Session): PushGateway;
}
