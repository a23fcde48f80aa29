import { screen } from '@testing-library/react-native';
import { createCatalogItem } from '../../services/catalog/catalogItems';
import { insertPiece } from '../../test/builders/pieces';
import { findDialog, pressDialogButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';

async function openSettingsRow(context, name) {
  const app = await renderApp(context.platform);
  await app.user.press(await screen.findByRole('button', { name: 'Settings' }));
  await app.user.press(await screen.findByRole('button', { name }));
  return app;
}

test('a new stage appears in the list', async () => {
  const { user } = await openSettingsRow(await createTestContext(), /^Stages/);

  await user.press(screen.getByRole('button', { name: 'Add a stage' }));
  await user.paste(screen.getByLabelText('Name'), 'Trimmed');
  await user.press(screen.getByRole('button', { name: 'Save stage' }));

  expect(await screen.findByRole('button', { name: 'Edit Trimmed' })).toBeOnTheScreen();
});

test('a stage that is in use leads to its column on the Board', async () => {
  const context = await createTestContext();
  await insertPiece(context, { stageName: 'Idea' });
  await insertPiece(context, { stageName: 'Wet' });
  const { user } = await openSettingsRow(context, /^Stages/);
  await user.press(screen.getByRole('button', { name: 'Edit Wet' }));
  await user.press(screen.getByRole('button', { name: 'Delete stage' }));
  await pressDialogButton('Delete');

  await user.press(await screen.findByRole('button', { name: 'Show them on the Board' }));

  expect(await screen.findByRole('radio', { name: 'Wet 1', checked: true })).toBeOnTheScreen();
});

test('a failed save keeps the typed name and shows an error', async () => {
  const { user, device } = await openSettingsRow(await createTestContext(), /^Locations/);
  await user.press(screen.getByRole('button', { name: 'Add a location' }));
  await user.paste(screen.getByLabelText('Name'), 'Shelf C');
  device.sqlDriver.shouldFailWrites = true;

  await user.press(screen.getByRole('button', { name: 'Save location' }));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shelf C');
});

test('closing a sheet with typed text asks first', async () => {
  const { user } = await openSettingsRow(await createTestContext(), /^Tags/);
  await user.press(screen.getByRole('button', { name: 'Add a tag' }));
  await user.paste(screen.getByLabelText('Name'), 'mugs');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting a clay body in use says how many pieces it affects', async () => {
  const context = await createTestContext();
  const clayBody = await createCatalogItem(context, { kind: 'clayBodies', name: 'Porcelain' });
  await insertPiece(context, { clayBodyId: clayBody.id });
  const { user } = await openSettingsRow(context, /^Clay bodies/);
  await user.press(await screen.findByRole('button', { name: /^Porcelain/ }));

  await user.press(screen.getByRole('button', { name: 'Delete clay body' }));

  expect((await findDialog()).getByText(/taken off 1 piece/)).toBeOnTheScreen();
});

test('a currency that would round a price is refused with the reason', async () => {
  const context = await createTestContext();
  await insertPiece(context, { price: 1250 });
  const { user } = await openSettingsRow(context, /^Currency/);
  await user.paste(screen.getByLabelText('Search'), 'yen');

  await user.press(await screen.findByRole('radio', { name: 'Japanese yen' }));

  expect(
    await screen.findByText(/1 amount in your records would have to be rounded/),
  ).toBeOnTheScreen();
});

test('a list that failed to load recovers on Retry', async () => {
  const { user, device } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Settings' }));
  device.sqlDriver.shouldFailReads = true;
  await user.press(screen.getByRole('button', { name: /^Tags/ }));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  device.sqlDriver.shouldFailReads = false;

  await user.press(retryButton);

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});
