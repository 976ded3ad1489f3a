export interface ScheduledNotification {
  /** The capsule id. Scheduling an existing id replaces that notification. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds; must be in the future. */
  fireAt: number;
}

export interface Notifications {
  /** False both before the first prompt and after a refusal: Android does not distinguish them. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /**
   * Calls `listener` once for each pressed notification, including the one that launched the app.
   * Returns an unsubscribe function.
   */
  subscribeToPress(listener: (id: string) => void): () => void;
}
