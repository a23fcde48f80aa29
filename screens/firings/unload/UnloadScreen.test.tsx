import { screen } from '@testing-library/react-native';
import { getFiring } from '../../../services/firings/listFirings';
import { insertFiring } from '../../../test/builders/firings';
import { insertBatch } from '../../../test/builders/pieces';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { pressButton, pressControl } from '../../../test/ui/controls';

let context;
let firingId;
let app;

beforeEach(async () => {
  context = await createTestContext();
  const mugIds = await insertBatch(context, 40, { name: 'Mug', stageName: 'Glazed' });
  const bowlIds = await insertBatch(context, 20, { name: 'Bowl', stageName: 'Glazed' });
  firingId = await insertFiring(context, { type: 'glaze', pieceIds: [...mugIds, ...bowlIds] });
  app = await renderApp(context.platform);
  await pressButton(app, /^Glaze firing/);
  await pressButton(app, 'Unload the kiln');
  await pressButton(app, 'Mug, 40 pieces, Good');
});

test('60 pieces are unloaded with two failures in at most 8 taps', async () => {
  await pressControl(app, 'radio', 'Cracked');
  await pressButton(app, 'Bowl, 20 pieces, Good');
  await pressControl(app, 'radio', 'Glaze ran');
  await pressButton(app, 'Unload 60 pieces');

  await screen.findByText('Kiln unloaded, 2 pieces lost');
  expect(await getFiring(context.database, firingId)).toMatchObject({ failedCount: 2 });
  expect(app.getTapCount()).toBeLessThanOrEqual(8);
});

test('several pieces of a batch are lost for a typed reason', async () => {
  await app.user.paste(await screen.findByLabelText('How many'), '3');
  await app.user.paste(screen.getByLabelText('Another reason'), 'Shelf collapsed');

  await pressButton(app, 'Mark as lost');

  expect(
    await screen.findByRole('button', { name: 'Mug, 3 pieces · Shelf collapsed, Lost' }),
  ).toBeOnTheScreen();
});

test('a count above the size of the batch is refused', async () => {
  await app.user.paste(await screen.findByLabelText('How many'), '41');

  await pressControl(app, 'radio', 'Cracked');

  expect(screen.getByText('Enter a number from 1 to 40.')).toBeOnTheScreen();
});

test('a piece marked by mistake rejoins its batch', async () => {
  await pressControl(app, 'radio', 'Cracked');

  await pressButton(app, 'Mug, No. 40 · Cracked, Lost');
  await pressButton(app, 'Came out well');

  expect(await screen.findByRole('button', { name: 'Mug, 40 pieces, Good' })).toBeOnTheScreen();
});

test('a failed save keeps the marked pieces', async () => {
  await pressButton(app, /^Needs a refire/);
  context.device.sqlDriver.shouldFailWrites = true;

  await pressButton(app, 'Unload 60 pieces');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mug, No. 40, Refire' })).toBeOnTheScreen();
});

test('Undo puts the load back in the kiln', async () => {
  await pressControl(app, 'radio', 'Cracked');
  await pressButton(app, 'Unload 60 pieces');
  await screen.findByText('Unloaded');

  await pressButton(app, 'Undo');

  expect(await screen.findByRole('button', { name: 'Unload the kiln' })).toBeOnTheScreen();
});
