export interface LocalNotification {
  /** Showing or scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The in-app path that a tap opens, such as `checkouts/<id>`. */
  path: string;
}

export interface LocalNotifications {
  requestPermission(): Promise<boolean>;
  /** Never prompts. Android also reports a permission that was not asked for yet as denied. */
  isPermissionDenied(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(
    notification: LocalNotification,
    date: Date,
  ): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onPress(handler: (path: string) => void): () => void;
}
