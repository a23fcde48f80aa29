import { expect } from '@playwright/test';
import { getPhotoPath } from '../../services/photos/photoPaths';
import { createPieces } from '../../services/pieces/createPieces';
import { importTestPhoto } from '../../test/builders/photos';
import { createTestContext } from '../../test/testContext';
import { DAY_MS } from '../../test/time';
import { getTopButton } from '../support/controls';
import { test } from '../support/test';

test('backup and restore', async ({ app, page, captureScreen }, testInfo) => {
  const backupPath = testInfo.outputPath('backup.zip');
  await app.open({ sample: true });
  await getTopButton(page, 'Settings').click();
  await getTopButton(page, /^Back up, /).click();
  await expect(page.getByRole('heading', { name: 'No backup yet' })).toBeVisible();
  await captureScreen('backup-first');

  await app.setFault('stalledArchiver');
  await getTopButton(page, 'Back up now').click();
  await expect(page.getByText('Packing your photos')).toBeVisible();
  await captureScreen('backup-running');
  await getTopButton(page, 'Back').click();
  await captureScreen('backup-stop');
  await getTopButton(page, 'Keep going').click();
  await app.setFault('stalledArchiver', false);
  await expect(page.getByText('Saved on this phone only')).toBeVisible();
  await captureScreen('backup-local');
  await getTopButton(page, /Backup on this phone/).click();
  await captureScreen('backup-local-menu');
  await getTopButton(page, 'Delete').click();
  await captureScreen('backup-local-delete');
  await getTopButton(page, 'Cancel').click();

  await getTopButton(page, /^Choose a backup folder/).click();
  await app.setFault('unreachableBackupDirectory');
  await getTopButton(page, 'Back up now').click();
  await expect(page.getByText(/folder couldn’t be reached/)).toBeVisible();
  await captureScreen('backup-folder-unreachable');

  await app.setFault('unreachableBackupDirectory', false);
  const download = page.waitForEvent('download');
  await getTopButton(page, 'Back up now').click();
  await (await download).saveAs(backupPath);
  await expect(page.getByText('Saved to your backup folder')).toBeInViewport();
  await captureScreen('backup-delivered');
  await getTopButton(page, /^Backup folder/).click();
  await captureScreen('backup-folder-menu');
  await getTopButton(page, 'Close').click();
  await getTopButton(page, 'Back').click();

  await app.chooseFiles(getTopButton(page, /^Restore a backup/), ['package.json']);
  await expect(page.getByText("This backup can't be read")).toBeVisible();
  await captureScreen('backup-restore-refused');

  await app.chooseFiles(getTopButton(page, 'Choose another file'), [backupPath]);
  await expect(getTopButton(page, 'Restore this backup')).toBeVisible();
  await captureScreen('backup-restore-preview');
  await getTopButton(page, 'Restore this backup').click();
  await captureScreen('backup-restore-confirm');
  await app.setFault('stalledArchiver');
  await getTopButton(page, 'Restore').click();
  await expect(page.getByText('Unpacking the backup')).toBeVisible();
  await captureScreen('backup-restore-running');
  await app.setFault('stalledArchiver', false);
  await expect(page.getByText('Your studio is restored')).toBeVisible();
  await captureScreen('backup-restore-result');
  await getTopButton(page, 'Open my studio').click();

  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 20 * DAY_MS);
  await app.relaunch();
  await getTopButton(page, /^Time for a backup/).scrollIntoViewIfNeeded();
  await captureScreen('backup-prompt');

  await getTopButton(page, 'Settings').click();
  await getTopButton(page, /^Recovery copies/).click();
  await getTopButton(page, 'Make a copy now').click();
  await expect(getTopButton(page, /Made by you/)).toBeVisible();
  await captureScreen('backup-recovery-copies');
  await getTopButton(page, /Before a restore/).click();
  await captureScreen('backup-recovery-menu');
  await getTopButton(page, 'Delete').click();
  await captureScreen('backup-recovery-delete');
  await getTopButton(page, 'Cancel').click();

  await app.setFault('failReads');
  await app.relaunch();
  await expect(page.getByText('Your studio couldn’t be opened')).toBeVisible();
  await captureScreen('backup-startup-failure');
  await app.setFault('failReads', false);
  await getTopButton(page, /Made by you/).click();
  await expect(getTopButton(page, 'Restore this copy')).toBeVisible();
  await captureScreen('backup-startup-preview');
});

test('empty, missing-photo and waiting states', async ({ app, page, captureScreen }) => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);
  await createPieces(context, { name: 'Jug', photos: [photo] });
  context.device.files.remove(getPhotoPath(context.device.fileStore, photo.fileName));
  await app.openFiles(context.device.files);
  await getTopButton(page, 'Settings').click();
  await getTopButton(page, /^Recovery copies/).click();
  await expect(page.getByText('No recovery copies yet')).toBeVisible();
  await captureScreen('backup-recovery-empty');
  await getTopButton(page, 'Back').click();

  await getTopButton(page, /^Back up, /).click();
  await getTopButton(page, 'Back up now').click();
  await page.getByText('1 photo is missing').scrollIntoViewIfNeeded();
  await captureScreen('backup-missing-photo');
  await getTopButton(page, 'Back').click();

  await Promise.all([
    page.waitForEvent('filechooser'),
    getTopButton(page, /^Restore a backup/).click(),
  ]);
  await expect(page.getByText('Looking inside')).toBeVisible();
  await captureScreen('backup-restore-opening');
});
