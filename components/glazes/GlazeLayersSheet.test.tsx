import { screen } from '@testing-library/react-native';
import { setRecipeArchived } from '../../services/glazes/removeRecipe';
import { createRecipeVersion } from '../../services/glazes/saveRecipe';
import { buildRecipe, insertRecipe } from '../../test/builders/glazes';
import { renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';

/** Opens the sheet from a new piece, in a studio with Tenmoku v1 and v2, Shino and an archived Oribe. */
async function openLayersSheet() {
  const context = await createTestContext();
  const tenmoku = await insertRecipe(context);
  await createRecipeVersion(context, { recipeId: tenmoku.recipeId, values: buildRecipe() });
  await insertRecipe(context, { name: 'Shino' });
  const oribe = await insertRecipe(context, { name: 'Oribe' });
  await setRecipeArchived(context, { recipeId: oribe.recipeId, isArchived: true });

  const { user } = await renderApp(context.platform);
  const press = async (role: 'button' | 'checkbox' | 'radio', name: string | RegExp) =>
    user.press(await screen.findByRole(role, { name }));
  await press('button', 'Add');
  await press('button', 'New piece');
  await press('button', /^Glazes/);
  await screen.findByRole('checkbox', { name: 'Tenmoku' });
  return { user, press };
}

function findGlazesRow(label: string) {
  return screen.findByRole('button', { name: `Glazes, ${label}` });
}

test('one tick and Done apply the latest version', async () => {
  const { press } = await openLayersSheet();

  await press('checkbox', 'Tenmoku');
  await press('button', 'Done');

  expect(await findGlazesRow('Tenmoku v2')).toBeOnTheScreen();
});

test('an archived recipe is not offered', async () => {
  await openLayersSheet();

  expect(screen.queryByRole('checkbox', { name: 'Oribe' })).toBeNull();
});

test('a layer can be applied earlier', async () => {
  const { press } = await openLayersSheet();
  await press('checkbox', 'Tenmoku');
  await press('checkbox', 'Shino');

  await press('button', /Order, versions and notes/);
  await press('button', 'Apply Shino v1 earlier');
  await press('button', 'Done');

  expect(await findGlazesRow('Shino v1 + Tenmoku v2')).toBeOnTheScreen();
});

test('a layer keeps its note when its version changes', async () => {
  const { user, press } = await openLayersSheet();
  await press('checkbox', 'Tenmoku');
  await press('button', /Order, versions and notes/);
  await user.paste(await screen.findByLabelText('Note for layer 1'), '2 coats');

  await press('button', 'Layer 1, Tenmoku v2');
  await press('radio', 'Tenmoku v1');

  expect(await screen.findByRole('button', { name: 'Layer 1, Tenmoku v1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Note for layer 1')).toHaveDisplayValue('2 coats');
});

test('a commercial glaze added from the search becomes a layer', async () => {
  const { user, press } = await openLayersSheet();

  await user.paste(screen.getByLabelText('Search or add'), 'Obsidian');
  await press('button', 'Add “Obsidian”');
  await press('button', 'Add glaze');
  await screen.findByRole('checkbox', { name: 'Obsidian', checked: true });
  await press('button', 'Done');

  expect(await findGlazesRow('Obsidian')).toBeOnTheScreen();
});
