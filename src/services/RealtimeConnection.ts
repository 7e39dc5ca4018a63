import {io, type Socket} from 'socket.io-client';
import {Backoff} from '../utils/Backoff';

type Unsubscribe = () => void;

/** The Socket.IO connection. Its events name changed records and carry none of their data. */
export class RealtimeConnection {
  private readonly socket: Socket;
  private readonly backoff = new Backoff();
  private isOpen = false;

  constructor(serverUrl: string, getToken: () => string) {
    this.socket = io(serverUrl, {
      transports: ['websocket'],
      auth: send => send({token: getToken()}),
      autoConnect: false,
      forceNew: true,
      // socket.io-client would not reconnect after a server disconnect or a refused handshake.
      reconnection: false,
    });
    this.socket.on('connect', () => this.backoff.reset());
    this.socket.on('disconnect', () => this.scheduleReconnect());
    this.socket.on('connect_error', () => this.scheduleReconnect());
  }

  /** Connects now, unless it is connected already. */
  open(): void {
    this.isOpen = true;
    this.socket.connect();
  }

  close(): void {
    this.isOpen = false;
    this.backoff.reset();
    this.socket.disconnect();
  }

  onEvent(handler: (eventName: string) => void): Unsubscribe {
    this.socket.onAny(handler);
    return () => this.socket.offAny(handler);
  }

  onConnectionChange(handler: (isConnected: boolean) => void): Unsubscribe {
    const handleChange = () => this.isOpen && handler(this.socket.connected);
    this.socket.on('connect', handleChange).on('disconnect', handleChange);
    return () =>
      this.socket.off('connect', handleChange).off('disconnect', handleChange);
  }

  private scheduleReconnect(): void {
    if (this.isOpen) {
      this.backoff.scheduleRetry(() => this.socket.disconnect().connect());
    }
  }
}
