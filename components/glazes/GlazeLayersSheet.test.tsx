import { screen } from '@testing-library/react-native';
import { setRecipeArchived } from '../../services/glazes/removeRecipe';
import { createRecipeVersion } from '../../services/glazes/saveRecipe';
import { buildRecipe, insertRecipe } from '../../test/builders/glazes';
import { renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';
import { pressButton, pressControl } from '../../test/ui/controls';

/** Opens the sheet from a new piece, in a studio with Tenmoku v1 and v2, Shino and an archived Oribe. */
async function openLayersSheet() {
  const context = await createTestContext();
  const tenmoku = await insertRecipe(context);
  await createRecipeVersion(context, { recipeId: tenmoku.recipeId, values: buildRecipe() });
  await insertRecipe(context, { name: 'Shino' });
  const oribe = await insertRecipe(context, { name: 'Oribe' });
  await setRecipeArchived(context, { recipeId: oribe.recipeId, isArchived: true });

  const app = await renderApp(context.platform);
  await pressButton(app, 'Add');
  await pressButton(app, 'New piece');
  await pressButton(app, /^Glazes/);
  await screen.findByRole('checkbox', { name: 'Tenmoku' });
  return app;
}

function findGlazesRow(label: string) {
  return screen.findByRole('button', { name: `Glazes, ${label}` });
}

test('one tick and Done apply the latest version', async () => {
  const app = await openLayersSheet();

  await pressControl(app, 'checkbox', 'Tenmoku');
  await pressButton(app, 'Done');

  expect(await findGlazesRow('Tenmoku v2')).toBeOnTheScreen();
});

test('an archived recipe is not offered', async () => {
  await openLayersSheet();

  expect(screen.queryByRole('checkbox', { name: 'Oribe' })).toBeNull();
});

test('a layer can be applied earlier', async () => {
  const app = await openLayersSheet();
  await pressControl(app, 'checkbox', 'Tenmoku');
  await pressControl(app, 'checkbox', 'Shino');

  await pressButton(app, /Order, versions and notes/);
  await pressButton(app, 'Apply Shino v1 earlier');
  await pressButton(app, 'Done');

  expect(await findGlazesRow('Shino v1 + Tenmoku v2')).toBeOnTheScreen();
});

test('a layer keeps its note when its version changes', async () => {
  const app = await openLayersSheet();
  await pressControl(app, 'checkbox', 'Tenmoku');
  await pressButton(app, /Order, versions and notes/);
  await app.user.paste(await screen.findByLabelText('Note for layer 1'), '2 coats');

  await pressButton(app, 'Layer 1, Tenmoku v2');
  await pressControl(app, 'radio', 'Tenmoku v1');

  expect(await screen.findByRole('button', { name: 'Layer 1, Tenmoku v1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Note for layer 1')).toHaveDisplayValue('2 coats');
});

test('a commercial glaze added from the search becomes a layer', async () => {
  const app = await openLayersSheet();

  await app.user.paste(screen.getByLabelText('Search or add'), 'Obsidian');
  await pressButton(app, 'Add “Obsidian”');
  await pressButton(app, 'Add glaze');
  await screen.findByRole('checkbox', { name: 'Obsidian', checked: true });
  await pressButton(app, 'Done');

  expect(await findGlazesRow('Obsidian')).toBeOnTheScreen();
});
