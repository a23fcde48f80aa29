import { existsSync, renameSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { zipSync } from 'fflate';
import type { Fault } from '../../dev/faults';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { PREVIEW_DIRECTORY } from './globalSetup';

const SAMPLE_SNAPSHOT_NAME = 'sample.zip';

interface OpenOptions {
  /** Opens the sample studio instead of a fresh install. */
  sample?: boolean;
}

/** Drives the app's page, without the phone frame, and the stand-ins for the device. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly fontScale: number,
  ) {}

  async open({ sample = false }: OpenOptions = {}): Promise<void> {
    if (sample) await this.saveSampleSnapshot();
    await this.launch(sample ? `&snapshot=/${SAMPLE_SNAPSHOT_NAME}` : '&reset');
  }

  /** Opens a studio that the test has built with `createTestContext`. */
  async openFiles(files: MemoryFileSystem): Promise<void> {
    const entries = files.listFiles().map(path => [path, files.readBytes(path)] as const);
    const body = Buffer.from(zipSync(Object.fromEntries(entries)));
    await this.page.route('/studio.zip', route => route.fulfill({ body }));
    await this.launch('&snapshot=/studio.zip');
  }

  /** Starts the app again with the same files. */
  async relaunch(): Promise<void> {
    await this.page.evaluate(() => window.previewApi.flushFiles());
    await this.launch('');
  }

  async setFault(fault: Fault, isEnabled = true): Promise<void> {
    const item = { key: fault, value: String(isEnabled) };
    await this.page.evaluate(({ key, value }) => sessionStorage.setItem(key, value), item);
  }

  /** Taps `trigger` and answers the file chooser that it opens. */
  async chooseFiles(trigger: Locator, paths: string[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(paths);
  }

  /** Like `chooseFiles`, with names of sample photos such as `mug-celadon`. */
  async choosePhotos(trigger: Locator, names: string[]): Promise<void> {
    const paths = names.map(name => `dev/public/sample-photos/${name}.jpg`);
    await this.chooseFiles(trigger, paths);
  }

  /** Confirms `value`, as `2026-03-14` or `15:30`, in the open date or time picker. */
  async pickDateTime(value: string): Promise<void> {
    const input = this.page.locator('.date-time-input');
    await input.fill(value);
    const picker = this.page.getByRole('dialog').filter({ has: input });
    await picker.getByRole('button', { name: 'Done' }).click();
  }

  private async launch(query: string): Promise<void> {
    const pageError = new Promise<never>((_resolve, reject) => this.page.once('pageerror', reject));
    await Promise.race([pageError, this.loadPage(query)]);
  }

  private async loadPage(query: string): Promise<void> {
    await this.page.goto(`/?app&fontScale=${this.fontScale}${query}`);
    await this.page.locator('body[data-launched]').waitFor({ timeout: 120_000 });
  }

  /** Builds the sample studio once for each export of the preview. */
  private async saveSampleSnapshot(): Promise<void> {
    const snapshotPath = `${PREVIEW_DIRECTORY}/${SAMPLE_SNAPSHOT_NAME}`;
    if (existsSync(snapshotPath)) return;
    await this.launch('&sample');
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.page.evaluate(() => window.previewApi.downloadSnapshot()),
    ]);
    // Another worker may read snapshotPath at any moment, so the file appears there complete.
    const temporaryPath = `${snapshotPath}.${process.pid}`;
    await download.saveAs(temporaryPath);
    renameSync(temporaryPath, snapshotPath);
    await this.page.evaluate(() => window.previewApi.flushFiles());
  }
}
