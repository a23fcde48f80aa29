import { screen } from '@testing-library/react-native';
import { getPieceDetail } from '../../../services/pieces/getPieceDetail';
import { sellPieces } from '../../../test/builders/markets';
import { getStageName, insertPiece } from '../../../test/builders/pieces';
import { pressDialogButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { findButton } from '../../../test/ui/controls';
import { openFirstPiece, openNewPieceEditor } from '../../../test/ui/pieces';

test('24 identical mugs take at most 5 taps from the Pieces tab', async () => {
  const { user, getTapCount } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Pieces' }));
  const initialTapCount = getTapCount();

  await user.press(await findButton('New piece'));
  await user.press(await screen.findByLabelText('Name'));
  await user.paste(screen.getByLabelText('Name'), 'Mug');
  await user.press(screen.getByLabelText('How many'));
  await user.paste(screen.getByLabelText('How many'), '24');
  await user.press(await findButton('Save 24 pieces'));

  expect(await screen.findByText('24 pieces')).toBeOnTheScreen();
  expect(getTapCount() - initialTapCount).toBeLessThanOrEqual(5);
});

test('each invalid field shows its error', async () => {
  const { user } = await openNewPieceEditor();
  await user.paste(screen.getByLabelText('Price'), '-5');
  await user.paste(screen.getByLabelText('How many'), '501');

  await user.press(await findButton('Save piece'));

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('This can’t be less than zero.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeOnTheScreen();
});

test('a failed save shows an error and keeps the input', async () => {
  const { user, device } = await openNewPieceEditor();
  await user.paste(screen.getByLabelText('Name'), 'Mug');
  device.sqlDriver.shouldFailWrites = true;

  await user.press(await findButton('Save piece'));

  expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mug');
});

test('a denied camera is explained, with a link to the system settings', async () => {
  const { user, device } = await openNewPieceEditor();
  device.photoPicker.status = 'denied';

  await user.press(await findButton('Camera'));
  await user.press(await findButton('Open settings'));

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(device.systemSettingsOpenCount).toBe(1);
});

test('"Make cover" moves a photo to the front', async () => {
  const context = await createTestContext();
  const pieceId = await insertPiece(context);
  context.device.photoPicker.photoCount = 3;
  const { user } = await openFirstPiece(context.platform);
  await user.press(await findButton('Add photos'));
  await user.press(await findButton('Library'));
  await findButton('Photo 3 of 3');
  await user.press(await findButton('Save changes'));
  await findButton('View photo 1 of 3');
  const [first, second, third] = (await getPieceDetail(context, pieceId)).photos;

  await user.press(await findButton('Edit piece'));
  await user.press(await findButton('Photo 3 of 3'));
  await user.press(await findButton('Make cover'));
  await user.press(await findButton('Save changes'));

  await findButton('Edit piece');
  expect((await getPieceDetail(context, pieceId)).photos).toEqual([third, first, second]);
});

test('"Make another like this" opens a new piece with the same name and price', async () => {
  const context = await createTestContext();
  await insertPiece(context, { name: 'Moon jar', price: 18_000 });
  const { user } = await openFirstPiece(context.platform);

  await user.press(await findButton('More actions'));
  await user.press(await findButton('Make another like this'));
  await user.press(await findButton('Save piece'));
  await user.press(await findButton('Back'));

  expect(await findButton('Moon jar, No. 2, Idea, $180')).toBeOnTheScreen();
});

test('editing a piece into a sold stage asks about the sale before it moves', async () => {
  const context = await createTestContext();
  const pieceId = await insertPiece(context, { stageName: 'Finished' });
  const { user } = await openFirstPiece(context.platform);
  await user.press(await findButton('Edit piece'));

  await user.press(await screen.findByRole('radio', { name: 'Sold' }));
  await user.press(await findButton('Save changes'));
  await pressDialogButton('Just move');

  await screen.findByText('Finished → Sold');
  expect(await getStageName(context, pieceId)).toBe('Sold');
});

test('the editor offers no stage for a piece that has a sale', async () => {
  const context = await createTestContext();
  await sellPieces(context, [await insertPiece(context, { stageName: 'Finished' })]);
  const { user } = await openFirstPiece(context.platform);

  await user.press(await findButton('Edit piece'));

  expect(await screen.findByText('Delete its sale to change the stage.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
