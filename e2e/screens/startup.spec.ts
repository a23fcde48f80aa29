import { expect } from '@playwright/test';
import { test } from '../support/test';

test('start-up failure', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.setFault('failReads');

  await app.relaunch();

  await expect(page.getByRole('button', { name: /retry|try again/i })).toBeVisible();
  await captureScreen('startup-failed');
});
