import type { Clock } from '../../platform/device';
import type { ReminderPermission } from '../../platform/reminderScheduler';
import { FakeReminderScheduler } from '../../test/fakes/fakeReminderScheduler';
import { isFaultEnabled } from '../faults';

const DELIVERY_INTERVAL_MS = 1000;

/** Shows a banner at the top of the screen, which a click removes. */
export function showBanner(title: string, body: string, onPress?: () => void): HTMLElement {
  const banner = document.createElement('button');
  banner.className = 'notification';
  banner.textContent = `${title}\n${body}`;
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };
  document.body.append(banner);
  return banner;
}

/** Shows each reminder as a banner when it is due. Permission follows `denyPermissions`. */
export class BannerReminderScheduler extends FakeReminderScheduler {
  private readonly banners = new Map<string, HTMLElement>();

  constructor(clock: Clock) {
    super(clock);
    setInterval(() => this.showDeliveredReminders(), DELIVERY_INTERVAL_MS);
  }

  override getPermission(): Promise<ReminderPermission> {
    const status = isFaultEnabled('denyPermissions') ? 'denied' : 'granted';
    this.permission = { status, canScheduleExactly: !isFaultEnabled('inexactAlarms') };
    return super.getPermission();
  }

  override requestPermission(): Promise<ReminderPermission> {
    return this.getPermission();
  }

  override cancelReminder(id: string): Promise<void> {
    this.banners.get(id)?.remove();
    this.banners.delete(id);
    return super.cancelReminder(id);
  }

  private showDeliveredReminders(): void {
    for (const { id, title, body } of this.listDelivered()) {
      if (this.banners.has(id)) continue;
      const banner = showBanner(title, body, () => {
        this.banners.delete(id);
        this.pressReminder(id);
      });
      this.banners.set(id, banner);
    }
  }
}
