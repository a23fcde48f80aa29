import { expect } from '@playwright/test';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { test } from '../support/test';

test('loading, a render error and a start-up failure', async ({ app, page, captureScreen }) => {
  const context = await createTestContext();
  // Piece Detail throws when it formats this timestamp, which exceeds the range of Date.
  await insertPiece(context, { name: 'Jug', createdAt: Number.MAX_SAFE_INTEGER });
  await app.openFiles(context.device.files);
  await expect(page.getByText('In progress')).toBeVisible();

  await app.setFault('stalledDatabase');
  await page.getByRole('button', { name: 'Firings' }).click();
  await captureScreen('loading-rows');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('loading-grid');

  await app.setFault('stalledDatabase', false);
  await page.getByRole('button', { name: /^Jug, No/ }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('render-error');
  await page.getByRole('button', { name: 'Back to the studio' }).click();
  await expect(page.getByText('In progress')).toBeVisible();

  await app.setFault('failReads');
  await app.relaunch();
  await expect(page.getByText('Your studio couldn’t be opened')).toBeVisible();
  await captureScreen('startup-failed');

  await app.setFault('stalledDatabase');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByLabel('Opening your studio')).toBeVisible();
  await captureScreen('startup-loading');
});
