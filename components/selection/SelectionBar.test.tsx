import { screen } from '@testing-library/react-native';
import { countPieces } from '../../services/pieces/listPieces';
import { insertCatalogItem, listTagNames, tagPieces } from '../../test/builders/catalog';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { getPieceRow, insertBatch, insertPiece } from '../../test/builders/pieces';
import { pressDialogButton } from '../../test/interactions';
import type { RenderedApp } from '../../test/renderApp';
import { createTestContext, type TestContext } from '../../test/testContext';
import { launchOnTab, pressButton, pressControl } from '../../test/ui/controls';

let context: TestContext;
let mugIds: string[];
let app: RenderedApp;

beforeEach(async () => {
  context = await createTestContext();
  mugIds = await insertBatch(context, 3, { name: 'Mug', price: 3000 });
});

async function startSelecting(tabName: string) {
  app = await launchOnTab(context, tabName);
  await pressButton(app, 'Select pieces');
}

async function selectAllInGrid() {
  await startSelecting('Pieces');
  await pressButton(app, 'Select all');
  await screen.findByText('3 selected');
}

test('a long press on a tile starts a selection in place of the tab bar', async () => {
  app = await launchOnTab(context, 'Pieces');

  await app.user.longPress(await screen.findByRole('button', { name: /^Mug, No\. 2/ }));

  expect(screen.getByRole('checkbox', { name: /^Mug, No\. 2/ })).toBeChecked();
  expect(screen.queryByRole('tab', { name: 'Board' })).toBeNull();
});

test('one photo becomes the cover of the whole selection', async () => {
  await selectAllInGrid();
  await pressButton(app, 'Edit selection');
  await pressButton(app, 'Cover photo');

  await pressButton(app, 'Camera');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await pressButton(app, 'Set cover');

  expect(await screen.findByText('Cover changed on 3 pieces')).toBeOnTheScreen();
  expect(await getPieceRow(context, mugIds[2])).toMatchObject({ coverPhotoId: expect.any(String) });
});

test('the Undo of one edit does not cover the menu for the next', async () => {
  await selectAllInGrid();
  await pressButton(app, 'Edit selection');
  await pressButton(app, 'Price');
  await pressButton(app, 'Remove the price');
  await screen.findByText('Price changed on 3 pieces');

  await pressButton(app, 'Edit selection');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('Select all takes every match, including pages that have not loaded', async () => {
  await insertBatch(context, 90, { name: 'Bowl' });
  await startSelecting('Pieces');
  await app.user.paste(screen.getByLabelText('Search name, notes or tags'), 'bowl');

  await pressButton(app, 'Select all');

  expect(await screen.findByText('90 selected')).toBeOnTheScreen();
});

test('moving a whole column of the Board ends the selection', async () => {
  await insertPiece(context, { name: 'Jar' });
  await startSelecting('Board');
  await pressButton(app, 'Select all in Idea');
  await screen.findByText('4 selected');

  await pressButton(app, 'Move selection');
  await pressControl(app, 'radio', 'Wet');

  expect(await screen.findByText('4 pieces moved to Wet')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Board' })).toBeOnTheScreen();
});

test('a selected batch on the Board can be reduced to some', async () => {
  await startSelecting('Board');
  await pressControl(app, 'checkbox', /^Mug, 3 pieces/);

  await pressButton(app, 'One fewer Mug');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('glazes the whole selection', async () => {
  const { recipeId } = await insertRecipe(context);
  await selectAllInGrid();

  await pressButton(app, 'Glaze selection');
  await pressControl(app, 'checkbox', 'Tenmoku');
  await pressButton(app, 'Done');

  await screen.findByText('Glazes changed on 3 pieces');
  expect(await countPieces(context.database, { recipeId })).toBe(3);
});

test('picking no glaze keeps glazes that differ between the pieces', async () => {
  const { recipeId, versionId } = await insertRecipe(context);
  await insertPieceGlazes(context, mugIds.slice(0, 1), [versionId]);
  await selectAllInGrid();

  await pressButton(app, 'Glaze selection');
  await pressButton(app, 'Done');

  expect(await countPieces(context.database, { recipeId })).toBe(1);
});

test('sets a location', async () => {
  const locationId = await insertCatalogItem(context, 'locations', 'Gallery');
  await selectAllInGrid();

  await pressButton(app, 'Edit selection');
  await pressButton(app, 'Location');
  await pressControl(app, 'radio', 'Gallery');

  await screen.findByText('Location changed on 3 pieces');
  expect(await countPieces(context.database, { locationId })).toBe(3);
});

test('unticking a shared tag removes it, and keeps a tag that only some have', async () => {
  await tagPieces(context, mugIds, 'mugs');
  await tagPieces(context, mugIds.slice(0, 1), 'seconds');
  await selectAllInGrid();

  await pressButton(app, 'Edit selection');
  await pressButton(app, 'Tags');
  await pressControl(app, 'checkbox', 'mugs');
  await pressButton(app, 'Done');

  await screen.findByText('Tags changed on 3 pieces');
  expect(await listTagNames(context, mugIds[0]!)).toEqual(['seconds']);
});

describe('price', () => {
  async function submitPrice(text: string) {
    await pressButton(app, 'Edit selection');
    await pressButton(app, 'Price');
    await app.user.paste(await screen.findByLabelText('Price of each'), text);
    await pressButton(app, 'Set price');
  }

  beforeEach(selectAllInGrid);

  test('accepts a decimal comma', async () => {
    await submitPrice('12,50');

    expect(await screen.findAllByText('$12.50')).toHaveLength(3);
  });

  test('can be undone', async () => {
    await submitPrice('12');
    await screen.findAllByText('$12');

    await pressButton(app, 'Undo');

    expect(await screen.findAllByText('$30')).toHaveLength(3);
  });

  test('names the fault in bad input and changes nothing', async () => {
    await submitPrice('-5');

    expect(await screen.findByText('This can’t be less than zero.')).toBeOnTheScreen();
    expect((await getPieceRow(context, mugIds[0]!)).price).toBe(3000);
  });

  test('keeps the input after a failed save', async () => {
    context.device.sqlDriver.shouldFailWrites = true;

    await submitPrice('42');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price of each')).toHaveDisplayValue('42');
  });
});

test('deletes the selected pieces after a confirmation', async () => {
  await startSelecting('Pieces');
  await pressControl(app, 'checkbox', /^Mug, No\. 1/);
  await pressControl(app, 'checkbox', /^Mug, No\. 3/);

  await pressButton(app, 'Delete selection');
  await pressDialogButton('Delete');

  await screen.findByText('2 pieces deleted');
  expect(await screen.findByRole('button', { name: /^Mug, No\. 2/ })).toBeOnTheScreen();
  expect(await countPieces(context.database, {})).toBe(1);
});
