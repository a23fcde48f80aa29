import { screen } from '@testing-library/react-native';
import { insertRecipe } from '../../test/builders/glazes';
import { insertPiece } from '../../test/builders/pieces';
import { advanceTime, findDialog } from '../../test/interactions';
import { relaunchApp, renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';
import { fillField, findButton, pressButton } from '../../test/ui/controls';
import { openRecipe } from '../../test/ui/glazes';

let app;

beforeEach(async () => {
  const context = await createTestContext();
  await insertPiece(context, { name: 'Mug' });
  await insertRecipe(context, { name: 'Tenmoku' });
  app = await renderApp(context.platform);
});

async function openJournalForm() {
  await pressButton(app, 'Mug');
  await pressButton(app, 'Add entry');
  await advanceTime(100);
}

async function openTileForm() {
  await openRecipe(app.user, 'Tenmoku');
  await pressButton(app, 'Add tile');
  await advanceTime(100);
}

async function killAppInCamera() {
  void app.platform.appProcess.killAtCall(call => call.name === 'photoPicker.pickPhotos');
  await pressButton(app, 'Camera');
  await advanceTime(0);
  app = await relaunchApp(app.platform);
}

test('a journal note survives a kill while the camera is open', async () => {
  await openJournalForm();
  await fillField(app, 'Note', 'Handle on');

  await killAppInCamera();
  await openJournalForm();

  expect(await screen.findByDisplayValue('Handle on')).toBeOnTheScreen();
});

test('the result of a tile survives a kill while the camera is open', async () => {
  await openTileForm();
  await fillField(app, 'Result and notes', 'Breaks to rust');

  await killAppInCamera();
  await openTileForm();

  expect(await screen.findByDisplayValue('Breaks to rust')).toBeOnTheScreen();
});

test('a restored note counts as unsaved', async () => {
  await openJournalForm();
  await fillField(app, 'Note', 'Handle on');
  await killAppInCamera();
  await openJournalForm();
  await screen.findByDisplayValue('Handle on');

  await pressButton(app, 'Close');

  expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a saved note does not return in the next entry', async () => {
  await openJournalForm();
  await fillField(app, 'Note', 'Handle on');
  await pressButton(app, 'Camera');
  await findButton('Photo 1 of 1');
  await pressButton(app, 'Save entry');

  await pressButton(app, 'Add entry');
  await advanceTime(100);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
