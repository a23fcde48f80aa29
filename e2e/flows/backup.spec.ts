import { expect } from '@playwright/test';
import { test } from '../support/test';

test('a backup restores on a fresh install, with its photos', async ({ app, page }, testInfo) => {
  const backupPath = testInfo.outputPath('backup.zip');
  await app.open({ sample: true });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Back up/ }).click();
  await page.getByRole('button', { name: /^Choose a backup folder/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up now' }).click();
  await (await download).saveAs(backupPath);
  await expect(page.getByText('Backed up today')).toBeVisible();

  await app.open();
  await app.chooseFiles(page.getByRole('button', { name: /^Restore a backup/ }), [backupPath]);
  await expect(page.getByLabel(/^Pieces: now 0, backup [1-9]/)).toBeVisible();
  await page.getByRole('button', { name: 'Restore this backup' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('button', { name: 'Open my studio' }).click();

  await app.relaunch();
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Tenmoku mug');
  const photo = page
    .getByRole('button', { name: /^Tenmoku mug/ })
    .first()
    .locator('img')
    .first();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});
