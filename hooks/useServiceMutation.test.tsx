import { screen } from '@testing-library/react-native';
import { listChecks } from '../services/checks/listChecks';
import { listRecipes } from '../services/glazes/listRecipes';
import { listUnclosedEvents } from '../services/markets/eventQueries';
import { insertFiring } from '../test/builders/firings';
import { insertPiece } from '../test/builders/pieces';
import { pressTwice } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { createTestContext } from '../test/testContext';
import { fillField, findButton, pressButton } from '../test/ui/controls';
import { typeNewRecipe } from '../test/ui/glazes';
import { openFirstPiece } from '../test/ui/pieces';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('a double tap on Save creates one event', async () => {
  const app = await renderApp(context.platform);
  await app.user.press(screen.getByRole('tab', { name: 'Market' }));
  await pressButton(app, 'New event');
  await fillField(app, 'Name', 'Spring Fair');

  await pressTwice('Save event');

  expect(await listUnclosedEvents(context.database)).toHaveLength(1);
});

test('a double tap on Save creates one recipe', async () => {
  const { user } = await renderApp(context.platform);
  await typeNewRecipe(user, { Silica: '100' });

  await pressTwice('Save recipe');

  expect(await listRecipes(context.database)).toHaveLength(1);
});

test('a double tap on Save creates one check', async () => {
  const app = await renderApp(context.platform);
  await pressButton(app, 'Add a check');
  await fillField(app, 'What to check', 'Trim');

  await pressTwice('Save check');

  expect((await listChecks(context.database, 'open', null)).items).toHaveLength(1);
});

test('a double tap on Unload still confirms the unload', async () => {
  await insertFiring(context, { pieceIds: [await insertPiece(context, { stageName: 'Dry' })] });
  const app = await renderApp(context.platform);
  await pressButton(app, 'Bisque firing');
  await pressButton(app, 'Unload the kiln');

  await pressTwice('Unload 1 piece');

  expect(await screen.findByText('Kiln unloaded')).toBeOnTheScreen();
});

test('a double tap on Record sale still offers Undo', async () => {
  await insertPiece(context, { stageName: 'Finished', price: 3800 });
  await pressButton(await openFirstPiece(context.platform), 'Record sale');
  await screen.findByLabelText('Price');

  await pressTwice('Record sale');

  expect(await findButton('Undo')).toBeOnTheScreen();
});

test('a double tap on a move still offers Undo', async () => {
  await insertPiece(context, { stageName: 'Wet' });
  await openFirstPiece(context.platform);

  await pressTwice('Move to Leather hard');

  expect(await findButton('Undo')).toBeOnTheScreen();
});

test('a failed save can be repeated with the same input', async () => {
  const app = await renderApp(context.platform);
  await pressButton(app, 'Add a check');
  await fillField(app, 'What to check', 'Trim');
  app.device.sqlDriver.shouldFailWrites = true;
  await pressButton(app, 'Save check');
  await screen.findByText(/couldn’t be saved/);
  app.device.sqlDriver.shouldFailWrites = false;

  await pressButton(app, 'Save check');

  expect(await screen.findByRole('checkbox', { name: 'Trim' })).toBeOnTheScreen();
});
