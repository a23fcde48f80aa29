import { screen } from '@testing-library/react-native';
import { getFiring } from '../../../services/firings/listFirings';
import { insertBatch } from '../../../test/builders/pieces';
import { insertFiring } from '../../../test/builders/studio';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';

let context;
let firingId;
let app;

async function pressControl(role, name) {
  await app.user.press(await screen.findByRole(role, { name }));
}

beforeEach(async () => {
  context = await createTestContext();
  const mugIds = await insertBatch(context, 40, { name: 'Mug', stageName: 'Glazed' });
  const bowlIds = await insertBatch(context, 20, { name: 'Bowl', stageName: 'Glazed' });
  firingId = await insertFiring(context, { type: 'glaze', pieceIds: [...mugIds, ...bowlIds] });
  app = await renderApp(context.platform);
  await pressControl('button', /^Glaze firing/);
  await pressControl('button', 'Unload the kiln');
  await pressControl('button', 'Mug, 40 pieces, Good');
});

test('60 pieces are unloaded with two failures in at most 8 taps', async () => {
  await pressControl('radio', 'Cracked');
  await pressControl('button', 'Bowl, 20 pieces, Good');
  await pressControl('radio', 'Glaze ran');
  await pressControl('button', 'Unload 60 pieces');

  await screen.findByText('Kiln unloaded, 2 pieces lost');
  expect(await getFiring(context.database, firingId)).toMatchObject({ failedCount: 2 });
  expect(app.getTapCount()).toBeLessThanOrEqual(8);
});

test('several pieces of a batch are lost for a typed reason', async () => {
  await app.user.paste(await screen.findByLabelText('How many'), '3');
  await app.user.paste(screen.getByLabelText('Another reason'), 'Shelf collapsed');

  await pressControl('button', 'Mark as lost');

  expect(
    await screen.findByRole('button', { name: 'Mug, 3 pieces · Shelf collapsed, Lost' }),
  ).toBeOnTheScreen();
});

test('a count above the size of the batch is refused', async () => {
  await app.user.paste(await screen.findByLabelText('How many'), '41');

  await pressControl('radio', 'Cracked');

  expect(screen.getByText('Enter a number from 1 to 40.')).toBeOnTheScreen();
});

test('a piece marked by mistake rejoins its batch', async () => {
  await pressControl('radio', 'Cracked');

  await pressControl('button', 'Mug, No. 40 · Cracked, Lost');
  await pressControl('button', 'Came out well');

  expect(await screen.findByRole('button', { name: 'Mug, 40 pieces, Good' })).toBeOnTheScreen();
});

test('a failed save keeps the marked pieces', async () => {
  await pressControl('button', /^Needs a refire/);
  context.device.sqlDriver.shouldFailWrites = true;

  await pressControl('button', 'Unload 60 pieces');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mug, No. 40, Refire' })).toBeOnTheScreen();
});

test('Undo puts the load back in the kiln', async () => {
  await pressControl('radio', 'Cracked');
  await pressControl('button', 'Unload 60 pieces');
  await screen.findByText('Unloaded');

  await pressControl('button', 'Undo');

  expect(await screen.findByRole('button', { name: 'Unload the kiln' })).toBeOnTheScreen();
});
