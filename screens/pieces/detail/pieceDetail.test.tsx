import { screen } from '@testing-library/react-native';
import { createPieces } from '../../../services/pieces/createPieces';
import { insertFiring } from '../../../test/builders/firings';
import { insertPieceGlazes, insertRecipe } from '../../../test/builders/glazes';
import { importTestPhoto } from '../../../test/builders/photos';
import { insertBatch, insertPiece } from '../../../test/builders/pieces';
import { pressDialogButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { findButton } from '../../../test/ui/controls';
import { openFirstPiece } from '../../../test/ui/pieces';

test('the main button moves an active piece to its next stage, and the journal shows it', async () => {
  const context = await createTestContext();
  await insertPiece(context, { stageName: 'Wet' });
  const { user } = await openFirstPiece(context.platform);

  await user.press(await findButton('Move to Leather hard'));

  expect(await screen.findByText('Wet → Leather hard')).toBeOnTheScreen();
});

test.each([
  ['Move all 24', '24 pieces moved to Leather hard'],
  ['Just this one', 'Mug moved to Leather hard'],
])('the main button of a piece in a batch offers "%s"', async (choice, expectedMessage) => {
  const context = await createTestContext();
  await insertBatch(context, 24, { stageName: 'Wet' });
  const { user } = await renderApp(context.platform);
  await user.press(await findButton(/^Mug, 24 pieces/));

  await user.press(await findButton('Move to Leather hard'));
  await pressDialogButton(choice);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a finished piece offers to record its sale', async () => {
  const context = await createTestContext();
  await insertPiece(context, { stageName: 'Finished' });

  await openFirstPiece(context.platform);

  expect(await findButton('Record sale')).toBeOnTheScreen();
});

test('a glaze links to its recipe', async () => {
  const context = await createTestContext();
  const { versionId } = await insertRecipe(context, { name: 'Tenmoku' });
  await insertPieceGlazes(context, [await insertPiece(context)], [versionId]);
  const { user } = await openFirstPiece(context.platform);

  await user.press(await findButton('Glaze, Tenmoku v1'));

  expect(await screen.findByText('Potash feldspar')).toBeOnTheScreen();
});

describe('the photo viewer', () => {
  let user;

  beforeEach(async () => {
    const context = await createTestContext();
    const photos = [await importTestPhoto(context), await importTestPhoto(context)];
    await createPieces(context, { name: 'Mug', photos });
    ({ user } = await openFirstPiece(context.platform));
    await user.press(await findButton('View photo 2 of 2'));
  });

  test('opens on the tapped photo', () => {
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('steps to the previous photo', async () => {
    await user.press(await findButton('Previous photo'));

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

test('"Add a check" opens a check for this piece', async () => {
  const context = await createTestContext();
  await insertPiece(context, { name: 'Moon jar' });
  const { user } = await openFirstPiece(context.platform);

  await user.press(await findButton('More actions'));
  await user.press(await findButton('Add a check'));

  expect(await findButton(/^Piece, Moon jar/)).toBeOnTheScreen();
});

test('linking to a firing adds a journal entry that opens it', async () => {
  const context = await createTestContext();
  await insertPiece(context, { stageName: 'Dry' });
  await insertFiring(context, { type: 'bisque', cone: '06' });
  const { user } = await openFirstPiece(context.platform);

  await user.press(await findButton('More actions'));
  await user.press(await findButton('Link to a firing'));
  await user.press(await screen.findByRole('radio', { name: /^Bisque firing/ }));
  await user.press(await findButton(/^Open firing, Bisque firing/));

  expect(await screen.findByRole('heading', { name: /^Bisque firing/ })).toBeOnTheScreen();
});

test('a confirmed deletion returns to a grid without the piece', async () => {
  const context = await createTestContext();
  await insertPiece(context);
  const { user } = await openFirstPiece(context.platform);

  await user.press(await findButton('More actions'));
  await user.press(await findButton('Delete piece'));
  await pressDialogButton('Delete');

  expect(await screen.findByText('No pieces yet')).toBeOnTheScreen();
});

test('a piece that fails to load offers Retry', async () => {
  const context = await createTestContext();
  await insertPiece(context);
  const { user, device } = await renderApp(context.platform);
  await user.press(screen.getByRole('tab', { name: 'Pieces' }));
  const tile = await findButton(/^Mug, No\. 1/);
  device.sqlDriver.shouldFailReads = true;
  await user.press(tile);
  const retryButton = await findButton('Retry');

  device.sqlDriver.shouldFailReads = false;
  await user.press(retryButton);

  expect(await findButton('Edit piece')).toBeOnTheScreen();
});
