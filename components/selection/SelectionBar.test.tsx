import { screen } from '@testing-library/react-native';
import { countPieces } from '../../services/pieces/listPieces';
import { launchOnTab } from '../../test/boardInteractions';
import { getPieceRow, insertCatalogItem, listTagNames, tagPieces } from '../../test/builders/board';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { insertBatch, insertPiece } from '../../test/builders/pieces';
import { pressDialogButton } from '../../test/interactions';
import type { RenderedApp } from '../../test/renderApp';
import { createTestContext, type TestContext } from '../../test/testContext';

let context: TestContext;
let mugIds: string[];
let user: RenderedApp['user'];

beforeEach(async () => {
  context = await createTestContext();
  mugIds = await insertBatch(context, 3, { name: 'Mug', price: 3000 });
});

async function press(name: string | RegExp, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

async function startSelecting(tabName: string) {
  ({ user } = await launchOnTab(context, tabName));
  await press('Select pieces');
}

async function selectAllInGrid() {
  await startSelecting('Pieces');
  await press('Select all');
  await screen.findByText('3 selected');
}

test('a long press on a tile starts a selection in place of the tab bar', async () => {
  ({ user } = await launchOnTab(context, 'Pieces'));

  await user.longPress(await screen.findByRole('button', { name: /^Mug, No\. 2/ }));

  expect(screen.getByRole('checkbox', { name: /^Mug, No\. 2/ })).toBeChecked();
  expect(screen.queryByRole('tab', { name: 'Board' })).toBeNull();
});

test('one photo becomes the cover of the whole selection', async () => {
  await selectAllInGrid();
  await press('Edit selection');
  await press('Cover photo');

  await press('Camera');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await press('Set cover');

  expect(await screen.findByText('Cover changed on 3 pieces')).toBeOnTheScreen();
  expect(await getPieceRow(context, mugIds[2])).toMatchObject({ coverPhotoId: expect.any(String) });
});

test('Select all takes every match, including pages that have not loaded', async () => {
  await insertBatch(context, 90, { name: 'Bowl' });
  await startSelecting('Pieces');
  await user.paste(screen.getByLabelText('Search name, notes or tags'), 'bowl');

  await press('Select all');

  expect(await screen.findByText('90 selected')).toBeOnTheScreen();
});

test('moving a whole column of the Board ends the selection', async () => {
  await insertPiece(context, { name: 'Jar' });
  await startSelecting('Board');
  await press('Select all in Idea');
  await screen.findByText('4 selected');

  await press('Move selection');
  await press('Wet', 'radio');

  expect(await screen.findByText('4 pieces moved to Wet')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Board' })).toBeOnTheScreen();
});

test('a selected batch on the Board can be reduced to some', async () => {
  await startSelecting('Board');
  await press(/^Mug, 3 pieces/, 'checkbox');

  await press('One fewer Mug');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('glazes the whole selection', async () => {
  const { recipeId } = await insertRecipe(context);
  await selectAllInGrid();

  await press('Glaze selection');
  await press('Tenmoku', 'checkbox');
  await press('Done');

  await screen.findByText('Glazes changed on 3 pieces');
  expect(await countPieces(context.database, { recipeId })).toBe(3);
});

test('picking no glaze keeps glazes that differ between the pieces', async () => {
  const { recipeId, versionId } = await insertRecipe(context);
  await insertPieceGlazes(context, mugIds.slice(0, 1), [versionId]);
  await selectAllInGrid();

  await press('Glaze selection');
  await press('Done');

  expect(await countPieces(context.database, { recipeId })).toBe(1);
});

test('sets a location', async () => {
  const locationId = await insertCatalogItem(context, 'locations', 'Gallery');
  await selectAllInGrid();

  await press('Edit selection');
  await press('Location');
  await press('Gallery', 'radio');

  await screen.findByText('Location changed on 3 pieces');
  expect(await countPieces(context.database, { locationId })).toBe(3);
});

test('unticking a shared tag removes it, and keeps a tag that only some have', async () => {
  await tagPieces(context, mugIds, 'mugs');
  await tagPieces(context, mugIds.slice(0, 1), 'seconds');
  await selectAllInGrid();

  await press('Edit selection');
  await press('Tags');
  await press('mugs', 'checkbox');
  await press('Done');

  await screen.findByText('Tags changed on 3 pieces');
  expect(await listTagNames(context, mugIds[0]!)).toEqual(['seconds']);
});

describe('price', () => {
  async function submitPrice(text: string) {
    await press('Edit selection');
    await press('Price');
    await user.paste(await screen.findByLabelText('Price of each'), text);
    await press('Set price');
  }

  beforeEach(selectAllInGrid);

  test('accepts a decimal comma', async () => {
    await submitPrice('12,50');

    expect(await screen.findAllByText('$12.50')).toHaveLength(3);
  });

  test('can be undone', async () => {
    await submitPrice('12');
    await screen.findAllByText('$12');

    await press('Undo');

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
  await press(/^Mug, No\. 1/, 'checkbox');
  await press(/^Mug, No\. 3/, 'checkbox');

  await press('Delete selection');
  await pressDialogButton('Delete');

  await screen.findByText('2 pieces deleted');
  expect(await screen.findByRole('button', { name: /^Mug, No\. 2/ })).toBeOnTheScreen();
  expect(await countPieces(context.database, {})).toBe(1);
});
