export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The sailing that a tap opens. */
  sailingId?: string;
}

/** The operating system's local notifications. Each `watch` method returns its unsubscribe function. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Replaces a scheduled notification with the same id. `fireAt` must be more than a second ahead. */
  scheduleNotification(notification: LocalNotification, fireAt: Date): Promise<void>;
  presentNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification from the schedule and, if it has fired, from the notification list. */
  removeNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Calls `listener` when a notification arrives while the app is in the foreground. */
  watchArrivals(listener: () => void): () => void;
  /** Calls `listener` once for each tap, including the tap that launched the app. */
  watchTaps(listener: (sailingId: string) => void): () => void;
  /** Defined where the system delays alarms until the user allows exact ones. */
  openExactAlarmSettings?(): Promise<void>;
}
