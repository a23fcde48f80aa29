import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import type { VariantOptions } from './e2e/support/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const SCREENSHOT_VARIANTS = {
  light: { shouldCheckAccessibility: true },
  dark: { shouldCheckAccessibility: true, colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 568 }, deviceScaleFactor: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
  'large-text': { fontScale: 2, deviceScaleFactor: 1 },
} as const;

function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return CHROMIUM_NAMES.flatMap(name => directories.map(directory => join(directory, name))).find(
    path => existsSync(path),
  );
}

export default defineConfig<VariantOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'dist/e2e-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Touch gestures run in real time, which a stalled CI machine can break. A retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { deviceScaleFactor: 1 } },
    { name: 'timing', testDir: 'e2e/timing', use: { deviceScaleFactor: 1 }, workers: 1 },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name,
      testDir: 'e2e/screens',
      use,
    })),
  ],
});
