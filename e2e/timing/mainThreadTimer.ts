import type { CDPSession, Locator, Page } from '@playwright/test';
import { calculatePercentile } from '../../bench/targets';
import { getCenter } from '../support/boardDrag';

const IDLE_INTERVAL_MS = 250;
const MAX_IDLE_BUSY_MS = 3;

/** Measures the processor time of the page's main thread, which runs React, layout and SQLite. */
export class MainThreadTimer {
  private readonly durationsByName = new Map<string, number[]>();

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attach(page: Page): Promise<MainThreadTimer> {
    const session = await page.context().newCDPSession(page);
    await session.send('Performance.enable', { timeDomain: 'threadTicks' });
    return new MainThreadTimer(page, session);
  }

  /** From `action` until the page is idle. `action` uses no locator, since one runs in the page. */
  async timeAction(name: string, action: () => Promise<void>): Promise<void> {
    const startMs = await this.readBusyMs();
    await action();
    const durationMs = (await this.waitUntilIdle()) - startMs;
    this.durationsByName.set(name, [...(this.durationsByName.get(name) ?? []), durationMs]);
  }

  async timeTap(name: string, target: Locator): Promise<void> {
    await target.tap({ trial: true });
    const { x, y } = await getCenter(target);
    await this.waitUntilIdle();
    await this.timeAction(name, () => this.page.touchscreen.tap(x, y));
  }

  getMediansMs(): Record<string, number> {
    const medians = [...this.durationsByName].map(
      ([name, durations]) => [name, Math.round(calculatePercentile(durations, 0.5))] as const,
    );
    return Object.fromEntries(medians);
  }

  /** Resolves to the thread's total busy time. */
  async waitUntilIdle(): Promise<number> {
    let busyMs = await this.readBusyMs();
    for (;;) {
      await this.page.waitForTimeout(IDLE_INTERVAL_MS);
      const previousBusyMs = busyMs;
      busyMs = await this.readBusyMs();
      if (busyMs - previousBusyMs < MAX_IDLE_BUSY_MS) return busyMs;
    }
  }

  private async readBusyMs(): Promise<number> {
    const { metrics } = await this.session.send('Performance.getMetrics');
    return 1000 * (metrics.find(metric => metric.name === 'TaskDuration')?.value ?? NaN);
  }
}
