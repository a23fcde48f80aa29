import type { Clock } from '../../platform/device';
import type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from '../../platform/reminderScheduler';

/** A reminder counts as delivered once the clock reaches its `dueAt`. */
export class FakeReminderScheduler implements ReminderScheduler {
  permission: ReminderPermission = { status: 'undetermined', canScheduleExactly: true };
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  /** How long after its `dueAt` a reminder arrives, as an inexact alarm may. */
  deliveryDelayMs = 0;
  exactAlarmSettingsOpenCount = 0;
  readonly cancelledIds: string[] = [];

  private readonly reminders = new Map<string, Reminder>();
  private readonly pressListeners = new Set<(reminderId: string) => void>();
  private launchReminderId: string | null = null;

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    if (this.permission.status === 'undetermined') {
      this.permission = { ...this.permission, status: this.promptAnswer };
    }
    return this.permission;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmSettingsOpenCount += 1;
  }

  async listScheduledIds(): Promise<string[]> {
    return this.listScheduled().map(reminder => reminder.id);
  }

  async listDeliveredIds(): Promise<string[]> {
    return this.listDelivered().map(reminder => reminder.id);
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    if (reminder.dueAt <= this.clock.now()) {
      throw new Error(`dueAt ${reminder.dueAt} is not in the future`);
    }
    this.reminders.set(reminder.id, reminder);
  }

  async cancelReminder(id: string): Promise<void> {
    this.cancelledIds.push(id);
    this.reminders.delete(id);
  }

  subscribeToPress(listener: (reminderId: string) => void): () => void {
    this.pressListeners.add(listener);
    if (this.launchReminderId !== null) listener(this.launchReminderId);
    this.launchReminderId = null;
    return () => this.pressListeners.delete(listener);
  }

  listScheduled(): Reminder[] {
    return [...this.reminders.values()].filter(reminder => !this.hasFired(reminder));
  }

  listDelivered(): Reminder[] {
    if (this.permission.status !== 'granted') return [];
    return [...this.reminders.values()].filter(reminder => this.hasFired(reminder));
  }

  /** Taps a delivered notification. While the app is not running, the tap launches it. */
  pressReminder(id: string): void {
    if (!this.listDelivered().some(reminder => reminder.id === id)) {
      throw new Error(`reminder ${id} has not been delivered`);
    }
    this.reminders.delete(id);
    if (this.pressListeners.size === 0) this.launchReminderId = id;
    for (const listener of this.pressListeners) listener(id);
  }

  private hasFired(reminder: Reminder): boolean {
    return reminder.dueAt + this.deliveryDelayMs <= this.clock.now();
  }
}
