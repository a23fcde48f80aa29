import { screen } from '@testing-library/react-native';
import { insertRecipe } from '../../../test/builders/glazes';
import { findDialog } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { getButton } from '../../../test/ui/controls';
import { openGlazeLab, openRecipe, typeNewRecipe } from '../../../test/ui/glazes';

const PASTED_RECIPE = 'Leach clear\nPotash feldspar 40\nSilica 30\nWhiting 20\nKaolin 10';

async function pasteRecipe(user: Awaited<ReturnType<typeof renderApp>>['user']) {
  await user.press(getButton('Paste a recipe'));
  await user.paste(await screen.findByLabelText('Recipe text'), PASTED_RECIPE);
  await user.press(getButton('Read recipe'));
  await user.press(getButton('Use this recipe'));
}

test('a recipe typed with a decimal comma and a blank row saves and opens', async () => {
  const { user } = await renderApp();
  await typeNewRecipe(user, { Silica: '62,5', Whiting: '37.5' });

  await user.press(getButton('Save recipe'));

  expect(await screen.findByRole('checkbox', { name: 'Silica, 62.5%, 625 g' })).toBeOnTheScreen();
});

test('"Scale to 100" after a refused save makes the recipe saveable', async () => {
  const { user } = await renderApp();
  await typeNewRecipe(user, { Silica: '30', Whiting: '20' });
  await user.press(getButton('Save recipe'));

  await user.press(getButton('Scale to 100'));
  await user.press(getButton('Save recipe'));

  expect(await screen.findByRole('checkbox', { name: 'Silica, 60%, 600 g' })).toBeOnTheScreen();
});

test('"Scale to 100" names an ambiguous amount instead of guessing', async () => {
  const { user } = await renderApp();
  await typeNewRecipe(user, { Silica: '1,250', Whiting: '500' });

  await user.press(getButton('Scale to 100'));

  expect(await screen.findByRole('alert', { name: /thousands or decimals/ })).toBeOnTheScreen();
});

test('a suggestion completes the material', async () => {
  const { user } = await renderApp();
  await typeNewRecipe(user, {});

  await user.paste(screen.getByLabelText('Material 1'), 'wolla');
  await user.press(await screen.findByRole('button', { name: 'Wollastonite' }));

  expect(screen.getByLabelText('Material 1')).toHaveDisplayValue('Wollastonite');
});

test('a pasted recipe fills the rows', async () => {
  const { user } = await renderApp();
  await typeNewRecipe(user, {});

  await pasteRecipe(user);

  expect(await screen.findByLabelText('Material 4')).toHaveDisplayValue('Kaolin');
});

test('the ignored lines of a pasted recipe can be added to the notes', async () => {
  const { user } = await renderApp();
  await typeNewRecipe(user, {});
  await pasteRecipe(user);

  await user.press(await screen.findByRole('button', { name: 'Add to notes' }));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Leach clear');
});

test('pasting over typed rows asks first', async () => {
  const { user } = await renderApp();
  await typeNewRecipe(user, { Talc: '100' });

  await user.press(getButton('Paste a recipe'));

  const dialog = await findDialog();
  expect(
    dialog.getByText('Replace the materials?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('an unused version is edited in place', async () => {
  const context = await createTestContext();
  await insertRecipe(context);
  const { user } = await renderApp(context.platform);
  await openRecipe(user, 'Tenmoku');

  await user.press(getButton('Edit'));
  await user.press(await screen.findByRole('button', { name: 'Remove material 2' }));
  await user.paste(screen.getByLabelText('Material 2 percent'), '50');
  await user.press(getButton('Save changes'));

  expect(await screen.findByRole('checkbox', { name: 'Whiting, 50%, 500 g' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'v1 · latest' })).toBeChecked();
});

test('a commercial glaze saves with no materials', async () => {
  const { user } = await renderApp();
  await openGlazeLab(user);
  await user.press(await screen.findByRole('button', { name: 'Add to the Glaze Lab' }));
  await user.press(await screen.findByRole('button', { name: 'New commercial glaze' }));

  await user.paste(await screen.findByLabelText('Name'), 'Blue Rutile');
  await user.press(getButton('Save glaze'));

  expect(await screen.findByText('Commercial glaze')).toBeOnTheScreen();
});

test('a failed save shows the error and keeps the input', async () => {
  const { user, device } = await renderApp();
  await typeNewRecipe(user, { Silica: '100' });
  device.sqlDriver.shouldFailWrites = true;

  await user.press(getButton('Save recipe'));

  expect(await screen.findByRole('alert', { name: /couldn’t be saved/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Material 1')).toHaveDisplayValue('Silica');
});

test('closing with typed input asks first', async () => {
  const { user } = await renderApp();
  await typeNewRecipe(user, {});

  await user.press(getButton('Close'));

  const dialog = await findDialog();
  expect(
    dialog.getByText('Discard your changes?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
