export interface ReminderPermission {
  /** Android reports `denied` before the first request as well. */
  status: 'granted' | 'denied' | 'undetermined';
  /** False on Android without the exact-alarm permission, where a reminder may arrive late. */
  canScheduleExactly: boolean;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds, in the future. */
  dueAt: number;
}

export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openExactAlarmSettings(): Promise<void>;
  /** Ids of the reminders that are scheduled and not yet delivered. */
  listScheduledIds(): Promise<string[]>;
  /** Ids of the reminders that are on display in the notification list. */
  listDeliveredIds(): Promise<string[]>;
  /** Replaces a scheduled reminder that has the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Removes a scheduled or delivered reminder. Resolves if `id` is unknown. */
  cancelReminder(id: string): Promise<void>;
  /**
   * Calls `listener` once for each tapped notification, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToPress(listener: (reminderId: string) => void): () => void;
}
