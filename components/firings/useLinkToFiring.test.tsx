import { screen, waitFor } from '@testing-library/react-native';
import { insertPiece } from '../../test/builders/pieces';
import { insertFiring } from '../../test/builders/studio';
import { advanceTime } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';

let user;

async function pressControl(role, name) {
  await user.press(await screen.findByRole(role, { name }));
}

beforeEach(async () => {
  const context = await createTestContext();
  await insertPiece(context, { name: 'Jug', stageName: 'Dry' });
  await insertFiring(context);
  ({ user } = await renderApp(context.platform));
  await pressControl('button', /^Jug/);
  await pressControl('button', 'More actions');
  await pressControl('button', 'Link to a firing');
});

test('linking a piece adds the firing to its journal', async () => {
  await pressControl('radio', /^Bisque firing/);

  await advanceTime(1000);

  expect(screen.getByText('Bisque firing, cone 06')).toBeOnTheScreen();
});

test('Undo removes the journal entry again', async () => {
  await pressControl('radio', /^Bisque firing/);
  await advanceTime(1000);

  await pressControl('button', 'Undo');

  await waitFor(() => expect(screen.queryByText('Bisque firing, cone 06')).toBeNull());
});

test('a new firing starts with the piece in it', async () => {
  await pressControl('button', 'New firing');

  expect(await screen.findByRole('button', { name: /^1 piece,/ })).toBeOnTheScreen();
});
