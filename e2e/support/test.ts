import { test as base, expect, type Page } from '@playwright/test';
import { TEST_START_TIME } from '../../test/time';
import { listSeriousViolations, listSmallTouchTargets } from './accessibility';
import { PreviewApp } from './previewApp';

const SETTLE_DELAY_MS = 400;

export interface VariantOptions {
  fontScale: number;
  shouldCheckAccessibility: boolean;
}

interface Fixtures {
  app: PreviewApp;
  /** Writes dist/screenshots/<variant>/<name>.png. */
  captureScreen: (name: string) => Promise<void>;
}

/** Layout passes and image fades run on timers, and signal no completion. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every(image => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

export const test = base.extend<VariantOptions & Fixtures>({
  fontScale: [1, { option: true }],
  shouldCheckAccessibility: [false, { option: true }],
  baseURL: process.env.PREVIEW_URL,

  page: async ({ page }, use) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
    await page.clock.install({ time: TEST_START_TIME });
    await use(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  app: async ({ page, fontScale }, use) => {
    await use(new PreviewApp(page, fontScale));
  },

  captureScreen: async ({ page, shouldCheckAccessibility }, use, { project }) => {
    await use(async name => {
      await waitUntilSettled(page);
      const path = `dist/screenshots/${project.name}/${name}.png`;
      await page.screenshot({ path, animations: 'disabled' });
      if (!shouldCheckAccessibility) return;
      expect.soft(await listSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
      expect.soft(await listSmallTouchTargets(page), `small touch targets in ${name}`).toEqual([]);
    });
  },
});
