import { expect } from '@playwright/test';
import { getButton } from '../support/controls';
import { test } from '../support/test';

const LONG_TITLE =
  'Take the plastic off the big commission planters and turn them to face the window';

test('first launch and the first check', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.setFault('inexactAlarms');
  await expect(page.getByText('No checks planned')).toBeVisible();
  await captureScreen('today-first-launch');

  await getButton(page, 'Add').click();
  await expect(getButton(page, 'New check')).toBeVisible();
  await captureScreen('today-add-menu');

  await getButton(page, 'New check').click();
  await getButton(page, 'Save check').click();
  await expect(page.getByText('Say what to check.')).toBeVisible();
  await captureScreen('check-editor-invalid');

  await page.getByRole('textbox', { name: 'What to check' }).fill(LONG_TITLE);
  await getButton(page, 'Allow exact alarms').scrollIntoViewIfNeeded();
  await captureScreen('check-editor-exact-alarms');
  await getButton(page, 'Close').click();
  await captureScreen('check-editor-discard');
  await getButton(page, 'Keep editing').click();

  await app.setFault('denyPermissions');
  await page.getByRole('radio', { name: 'In a week' }).click();
  await getButton(page, 'Save check').click();
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await captureScreen('today-nothing-due');

  await page.getByRole('button', { name: LONG_TITLE }).click();
  await getButton(page, 'Delete check').scrollIntoViewIfNeeded();
  await expect(getButton(page, 'Allow in system settings')).toBeVisible();
  await captureScreen('check-editor-denied');

  await getButton(page, /^Date/).click();
  await app.pickDateTime('2026-03-09');
  await page.getByText(/^This time has passed/).scrollIntoViewIfNeeded();
  await captureScreen('check-editor-past-time');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'All checks').click();
  await page.getByRole('tab', { name: 'Done' }).click();
  await expect(page.getByText('Nothing done yet')).toBeVisible();
  await captureScreen('checks-done-empty');

  await getButton(page, 'Back').click();
  await app.setFault('failReads');
  await page.clock.fastForward('24:00:00');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('today-failed');
});

test('a working studio', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await expect(page.getByText('Lidded jar idea')).toBeVisible();
  await captureScreen('today');

  await page.getByRole('checkbox', { name: 'Attach handles' }).click();
  await page.getByText('Lidded jar idea').evaluate(element => element.scrollIntoView());
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen('today-scrolled-undo');

  await page.getByRole('button', { name: 'All checks' }).click();
  await expect(page.getByText('Order more porcelain')).toBeVisible();
  await captureScreen('checks-planned');

  await page.getByRole('tab', { name: 'Done' }).click();
  await expect(page.getByText('Wash the kiln shelves')).toBeVisible();
  await captureScreen('checks-done');

  await page.getByRole('button', { name: /^Turn the moon jars/ }).click();
  await expect(page.getByRole('button', { name: 'Piece, Small moon jar' })).toBeVisible();
  await captureScreen('check-editor');

  await page.getByRole('button', { name: 'Piece, Small moon jar' }).click();
  await expect(page.getByRole('button', { name: 'No piece' })).toBeVisible();
  await captureScreen('check-piece-picker');
});
