import type {Session} from '../../src/core/Session';
import type {
  PushGateway,
  PushMessage,
  PushProvider,
} from '../../src/device/push';
import {findUnreadNotifications} from '../../src/domain/notifications';

/** Emits a message when the server reports a mention or a handover, and records what it does. */
export class FakePushGateway implements PushGateway, PushProvider {
  readonly registeredTokens: string[] = [];
  readonly messages: PushMessage[] = [];
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private session: Session | undefined;

  openGateway(session: Session): PushGateway {
    this.session = session;
    return this;
  }

  async register(token: string): Promise<void> {
    this.registeredTokens.push(token);
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    const unsubscribe = this.session?.engine.subscribe(() =>
      this.emitReportedMessages(),
    );
    return () => {
      unsubscribe?.();
      this.handlers.delete(handler);
    };
  }

  /** Delivers `message` as a vendor would, without the server. */
  emitMessage(message: PushMessage): void {
    this.messages.push(message);
    this.handlers.forEach(handler => handler(message));
  }

  private emitReportedMessages(): void {
    const notifications = this.session?.engine.getData().notifications;
    for (const message of notifications
      ? findUnreadNotifications(notifications)
      : []) {
      if (!this.messages.some(({id}) => id === message.id)) {
        this.emitMessage(message);
      }
    }
  }
}
