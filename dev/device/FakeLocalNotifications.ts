import type {
  LocalNotification,
  LocalNotifications,
} from '../../src/device/localNotifications';

export class FakeLocalNotifications implements LocalNotifications {
  isPermissionGranted = true;
  permissionRequestCount = 0;
  /** Every call of `showNotification`, including repeated ids. */
  readonly shown: LocalNotification[] = [];
  readonly scheduled = new Map<string, LocalNotification & {date: Date}>();
  private readonly handlers = new Set<(path: string) => void>();
  private launchPath: string | null = null;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async isPermissionDenied(): Promise<boolean> {
    return !this.isPermissionGranted;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.isPermissionGranted) {
      this.shown.push(notification);
    }
  }

  async scheduleNotification(
    notification: LocalNotification,
    date: Date,
  ): Promise<void> {
    this.scheduled.set(notification.id, {...notification, date});
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  onPress(handler: (path: string) => void): () => void {
    this.handlers.add(handler);
    const path = this.launchPath;
    this.launchPath = null;
    if (path !== null) {
      queueMicrotask(() => handler(path));
    }
    return () => this.handlers.delete(handler);
  }

  /** Taps a notification. Before the app subscribes, this is the tap that launches it. */
  press({path}: Pick<LocalNotification, 'path'>): void {
    if (this.handlers.size === 0) {
      this.launchPath = path;
    }
    this.handlers.forEach(handler => handler(path));
  }
}
