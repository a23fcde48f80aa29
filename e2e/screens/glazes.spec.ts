import { expect, type Page } from '@playwright/test';
import { getButton } from '../support/controls';
import { test } from '../support/test';

const LONG_NAME = 'Grandmother’s cone 10 reduction chün with hare’s fur streaks, second notebook';

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

async function pressAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'Glaze actions').click();
  await getButton(page, name).click();
}

test('empty lab and recipe editor', async ({ app, page, captureScreen }) => {
  await app.open();
  await openTab(page, 'Glaze Lab');
  await captureScreen('glazes-empty');
  await openTab(page, 'Test tiles');
  await captureScreen('glazes-tiles-empty');
  await getButton(page, 'Add a test tile').click();
  await getButton(page, 'Save tile').click();
  await captureScreen('glazes-tile-editor-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add to the Glaze Lab').click();
  await captureScreen('glazes-add-menu');
  await getButton(page, 'New commercial glaze').click();
  await getButton(page, 'Save glaze').click();
  await captureScreen('glazes-editor-commercial');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add to the Glaze Lab').click();
  await getButton(page, 'New recipe').click();
  await captureScreen('glazes-editor-new');

  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await page.getByLabel('Material 1', { exact: true }).fill('neph');
  await captureScreen('glazes-editor-suggestions');
  await getButton(page, /^Nepheline/)
    .first()
    .click();
  await expect(page.getByLabel('Material 1 percent')).toBeFocused();
  await page.getByLabel('Material 1 percent').fill('97');
  await page.getByLabel('Material 2 percent').fill('1,250');
  await page.getByLabel('Material 2', { exact: true }).fill('Silica');
  await getButton(page, 'Save recipe').click();
  await captureScreen('glazes-editor-invalid');

  await getButton(page, 'Paste a recipe').click();
  await captureScreen('glazes-editor-replace');
  await getButton(page, 'Continue').click();
  await page
    .getByLabel('Recipe text')
    .fill(
      'From the blue notebook\nMahavir potash feldspar, 200 mesh 61.25\nSilica 38.75\n+ Cobalt carbonate 0.125',
    );
  await getButton(page, 'Read recipe').click();
  await getButton(page, 'Use this recipe').click();
  await getButton(page, 'Add an addition').scrollIntoViewIfNeeded();
  await captureScreen('glazes-editor-pasted');
  await app.setFault('failWrites');
  await getButton(page, 'Save recipe').click();
  await captureScreen('glazes-editor-failed');
  await app.setFault('failWrites', false);
  await getButton(page, 'Save recipe').click();

  await getButton(page, 'Other batch size').click();
  await page.getByLabel('Base weight in grams').fill('125000.5');
  await captureScreen('glazes-batch-size');
  await getButton(page, 'Show weights').click();
  await captureScreen('glazes-recipe-long');
  await pressAction(page, 'Change name or cone');
  await captureScreen('glazes-rename');
  await getButton(page, 'Close').click();
  await pressAction(page, 'Delete');
  await captureScreen('glazes-delete');
  await getButton(page, 'Cancel').click();
  await pressAction(page, 'Archive');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Commercial' }).click();
  await captureScreen('glazes-category-empty');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen('glazes-archived');
  await app.setFault('failReads');
  await getButton(page, /^Grandmother/).click();
  await captureScreen('glazes-recipe-failed');
});

test('recipes', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await openTab(page, 'Glaze Lab');
  await captureScreen('glazes-list');
  await getButton(page, /^Blue Rutile/).click();
  await captureScreen('glazes-commercial');
  await getButton(page, 'Back').click();
  await page.getByLabel('Search name or material').fill('uranium');
  await captureScreen('glazes-no-matches');
  await page.getByLabel('Search name or material').fill('tenmoku');
  await getButton(page, /^Tenmoku, Cone/).click();
  await page.getByRole('radio', { name: '5 kg' }).click();
  await page.getByRole('checkbox', { name: /^Potash/ }).click();
  await page.getByRole('checkbox', { name: /^Silica/ }).click();
  await captureScreen('glazes-recipe');
  await page.getByRole('radio', { name: /^Version 1/ }).scrollIntoViewIfNeeded();
  await captureScreen('glazes-recipe-history');
  await getButton(page, /^On \d+ piece/).click();
  await captureScreen('glazes-version-pieces');
  await getButton(page, 'Back').click();
  await getButton(page, 'Compare').click();
  await captureScreen('glazes-compare');
  await getButton(page, 'From version 2').click();
  await captureScreen('glazes-compare-versions');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Tiles');
  await captureScreen('glazes-recipe-tiles');

  await getButton(page, 'Glaze actions').click();
  await captureScreen('glazes-actions');
  await getButton(page, 'Delete').click();
  await captureScreen('glazes-delete-refused');
  await getButton(page, 'Cancel').click();
  await pressAction(page, 'Edit version 3');
  await captureScreen('glazes-edit-refused');
  await page.getByRole('dialog').getByRole('button', { name: 'New version' }).click();
  await captureScreen('glazes-editor-new-version');
});

test('tiles', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await openTab(page, 'Glaze Lab');
  await openTab(page, 'Test tiles');
  await captureScreen('glazes-tiles');
  await getButton(page, /^Tile T14/).click();
  await captureScreen('glazes-tile-unfired');
  await getButton(page, 'Delete tile').click();
  await captureScreen('glazes-tile-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await page.getByRole('checkbox', { name: '4 or higher' }).click();
  await getButton(page, 'Filter by glaze').click();
  await captureScreen('glazes-filter-sheet');
  await page.getByRole('radio', { name: 'Ash green' }).click();
  await captureScreen('glazes-tiles-no-matches');
  await getButton(page, 'Clear filters').click();

  await getButton(page, /^Tile T12/).click();
  await captureScreen('glazes-tile');
  await getButton(page, 'Edit tile').click();
  await captureScreen('glazes-tile-editor');
  await getButton(page, 'Glaze, Tenmoku v3').click();
  await captureScreen('glazes-version-sheet');
});

test('glaze layers', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await getButton(page, 'Add').click();
  await getButton(page, 'New piece').click();
  await getButton(page, /^Glazes/).click();
  await page.getByRole('checkbox', { name: 'Celadon' }).click();
  await page.getByRole('checkbox', { name: 'Ash green' }).click();
  await captureScreen('glazes-layers');
  await page.getByLabel('Search or add').fill('Obsidian');
  await getButton(page, 'Add “Obsidian”').click();
  await captureScreen('glazes-add-commercial');
  await getButton(page, 'Add glaze').click();
  await getButton(page, /Obsidian, Order, versions and notes/).click();
  await page.getByLabel('Note for layer 1').fill('Dipped, 3 seconds');
  await captureScreen('glazes-layer-order');
});
