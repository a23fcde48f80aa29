import { screen } from '@testing-library/react-native';
import { insertClayBody } from '../../../test/builders/catalog';
import { insertBatch } from '../../../test/builders/pieces';
import { findDialog } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { pressButton, pressControl } from '../../../test/ui/controls';

let context;
let app;

beforeEach(async () => {
  context = await createTestContext();
});

async function startFiring() {
  app = await renderApp(context.platform);
  await pressButton(app, 'Add');
  await pressButton(app, 'New firing');
}

test('60 pieces are loaded in at most 6 taps', async () => {
  for (const name of ['Mug', 'Bowl', 'Plate'])
    await insertBatch(context, 20, { name, stageName: 'Dry' });

  await startFiring();
  await pressControl(app, 'radio', 'Cone 04');
  await pressButton(app, 'Add all 60 dry pieces');
  await pressButton(app, 'Save firing');

  await screen.findByRole('button', { name: 'Unload the kiln' });
  expect(screen.getByRole('heading', { name: '60 pieces' })).toBeOnTheScreen();
  expect(app.getTapCount()).toBeLessThanOrEqual(6);
});

test('the picker loads part of a batch', async () => {
  await insertBatch(context, 6, { stageName: 'Bisqued' });
  await startFiring();

  await pressButton(app, /^Choose pieces/);
  await pressControl(app, 'checkbox', 'Mug, 6 pieces · Bisqued');
  await pressButton(app, 'One fewer Mug');
  await pressButton(app, 'Done');
  await pressButton(app, 'Save firing');

  expect(await screen.findByRole('heading', { name: '5 pieces' })).toBeOnTheScreen();
});

test('a cone that is too hot for the clay warns without blocking the save', async () => {
  const clayBodyId = await insertClayBody(context, 'Red stoneware', '5-6');
  await insertBatch(context, 4, { stageName: 'Glazed', clayBodyId });
  await startFiring();

  await pressButton(app, 'Add all 4 glazed pieces');
  await pressControl(app, 'radio', 'Cone 10');
  expect(
    await screen.findByText('Too hot for 4 pieces in Red stoneware (cone 5–6).'),
  ).toBeOnTheScreen();
  await pressButton(app, 'Save firing');

  expect(await screen.findByRole('button', { name: 'Unload the kiln' })).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  await startFiring();
  await app.user.paste(await screen.findByLabelText('Notes'), 'Hold for 10 minutes');
  context.device.sqlDriver.shouldFailWrites = true;

  await pressButton(app, 'Save firing');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hold for 10 minutes');
});

test('closing with a changed load asks first', async () => {
  await insertBatch(context, 2, { stageName: 'Dry' });
  await startFiring();
  await pressButton(app, 'Add all 2 dry pieces');

  await pressButton(app, 'Close');

  expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
});
