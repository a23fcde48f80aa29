import { screen, waitFor } from '@testing-library/react-native';
import { insertFiring } from '../../test/builders/firings';
import { insertPiece } from '../../test/builders/pieces';
import { advanceTime } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';
import { pressButton, pressControl } from '../../test/ui/controls';

let app;

beforeEach(async () => {
  const context = await createTestContext();
  await insertPiece(context, { name: 'Jug', stageName: 'Dry' });
  await insertFiring(context);
  app = await renderApp(context.platform);
  await pressButton(app, /^Jug/);
  await pressButton(app, 'More actions');
  await pressButton(app, 'Link to a firing');
});

test('linking a piece adds the firing to its journal', async () => {
  await pressControl(app, 'radio', /^Bisque firing/);

  await advanceTime(1000);

  expect(screen.getByText('Bisque firing, cone 06')).toBeOnTheScreen();
});

test('Undo removes the journal entry again', async () => {
  await pressControl(app, 'radio', /^Bisque firing/);
  await advanceTime(1000);

  await pressButton(app, 'Undo');

  await waitFor(() => expect(screen.queryByText('Bisque firing, cone 06')).toBeNull());
});

test('a new firing starts with the piece in it', async () => {
  await pressButton(app, 'New firing');

  expect(await screen.findByRole('button', { name: /^1 piece,/ })).toBeOnTheScreen();
});
