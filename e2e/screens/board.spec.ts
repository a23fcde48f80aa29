import { expect } from '@playwright/test';
import { insertBatch } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { getCard, getCenter, getChip, getColumn, TouchDrag } from '../support/boardDrag';
import { getButton } from '../support/controls';
import { test } from '../support/test';

test('empty and failed', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await expect(page.getByText('No pieces yet')).toBeVisible();
  await captureScreen('grid-empty');

  await app.setFault('failReads');
  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('board-failed');

  await app.setFault('failReads', false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing on the board')).toBeVisible();
  await captureScreen('board-empty');
});

test('grid and selection', async ({ app, page, captureScreen }) => {
  const searchField = page.getByLabel('Search name, notes or tags');
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await expect(page.getByRole('button', { name: /^Tenmoku mug, No/ })).toBeVisible();
  await captureScreen('grid-all');

  await searchField.fill('casserole');
  await expect(page.getByText('No pieces match')).toBeVisible();
  await captureScreen('grid-no-matches');

  await getButton(page, 'Show all pieces').click();
  await getButton(page, 'Filter by stage').click();
  await captureScreen('grid-stage-filter');
  await page.getByRole('radio', { name: 'Finished' }).click();
  await getButton(page, 'Select pieces').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('grid-selection');

  await getButton(page, 'Select all').click();
  await getButton(page, 'Edit selection').click();
  await captureScreen('grid-selection-edit');
  await getButton(page, 'Price').click();
  await page.getByLabel('Price of each').fill('12.3.4');
  await getButton(page, 'Set price').click();
  await captureScreen('grid-selection-price');
  await page.getByLabel('Price of each').fill('99999999');
  await getButton(page, 'Set price').click();
  await expect(page.getByText(/Price changed on/)).toBeVisible();
  await captureScreen('grid-large-prices');

  await getButton(page, 'Edit selection').click();
  await getButton(page, 'Cover photo').click();
  await expect(page.getByRole('button', { name: 'Set cover' })).toBeVisible();
  await captureScreen('grid-selection-cover');
  await page.getByRole('dialog', { name: 'Cover photo' }).getByLabel('Close').click();

  await getButton(page, 'Glaze selection').click();
  await captureScreen('grid-selection-glaze');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete selection').click();
  await captureScreen('grid-selection-delete');
});

test('board', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Board' }).click();
  await getChip(page, 'Leather hard').click();
  await expect(getColumn(page, 'Leather hard')).toBeInViewport({ ratio: 1 });
  await captureScreen('board-columns');

  await getCard(page, 'Leather hard', 'Soup mug').click();
  await captureScreen('board-batch-pieces');
  await getButton(page, 'Close').click();
  await getButton(page, /^Actions for Soup mug/).click();
  await captureScreen('board-menu');
  await getButton(page, 'Move to Dry').click();
  await captureScreen('board-batch-count');
  await getButton(page, 'Move 2').click();
  await expect(page.getByText('2 pieces moved to Dry')).toBeVisible();
  await captureScreen('board-undo');
  await getButton(page, 'Undo').click();

  const drag = await TouchDrag.liftCard(page, getCard(page, 'Leather hard', 'Salad bowl'));
  await drag.moveTo(await getCenter(getChip(page, 'Leather hard')));
  await captureScreen('board-drag-chip');
  await drag.moveTo({ x: 120, y: 400 });
  await captureScreen('board-drag');
  await drag.moveTo({ x: 120, y: 10 });
  await drag.release();

  await getButton(page, 'Select pieces').click();
  await page.getByRole('checkbox', { name: /^Soup mug/ }).click();
  await captureScreen('board-selection');
  await getButton(page, 'Move selection').click();
  await page.getByRole('radio', { name: 'Sold', exact: true }).click();
  await captureScreen('board-record-sale');
});

test('long names and a large batch', async ({ app, page, captureScreen }) => {
  const context = await createTestContext();
  const name = 'Wide faceted serving bowl with a carved foot ring and two pulled lug handles';
  await insertBatch(context, 500, { name, price: 125_000, stageName: 'Wet' });
  await app.openFiles(context.device.files);
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await expect(page.getByText('500 pieces', { exact: true })).toBeVisible();
  await captureScreen('grid-long-names');

  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(getCard(page, 'Wet', name)).toBeInViewport();
  await captureScreen('board-long-names');

  await page.getByRole('button', { name: 'Select pieces' }).last().click();
  await page.getByRole('button', { name: 'Select all in Wet' }).click();
  await expect(page.getByText('500 selected')).toBeVisible();
  await captureScreen('board-long-names-selection');

  await page.getByRole('button', { name: 'Stop selecting' }).click();
  await getChip(page, 'Dry').click();
  await captureScreen('board-empty-column');
});
