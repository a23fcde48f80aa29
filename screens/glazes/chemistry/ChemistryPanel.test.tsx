import { screen } from '@testing-library/react-native';
import type { RecipeRow } from '../../../domain/recipes';
import { setMaterialMatch } from '../../../services/chemistry/materialMatches';
import { createRecipeVersion } from '../../../services/glazes/saveRecipe';
import { buildRecipe, insertRecipe } from '../../../test/builders/glazes';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { openRecipe } from '../../../test/ui/glazes';

const LEACH_BASE = [
  { material: 'Potash feldspar', percent: 40 },
  { material: 'Silica', percent: 30 },
  { material: 'Whiting', percent: 20 },
  { material: 'Kaolin', percent: 10 },
];
const ASH_BASE = [
  { material: 'Calcium ash', percent: 50 },
  { material: 'Kaolin', percent: 50 },
];

async function createStudio(ingredients: RecipeRow[], additions: RecipeRow[] = []) {
  const context = await createTestContext();
  return { context, ...(await insertRecipe(context, { ingredients, additions })) };
}

async function openChemistry({ context }: Awaited<ReturnType<typeof createStudio>>) {
  const app = await renderApp(context.platform);
  await openRecipe(app.user, 'Tenmoku');
  await app.user.press(await screen.findByRole('tab', { name: 'Chemistry' }));
  await screen.findByText('Analyses used');
  return app;
}

test('shows the unity formula and its ratios', async () => {
  await openChemistry(await createStudio(LEACH_BASE));

  expect(screen.getByLabelText('Calcium, 0.736')).toBeOnTheScreen();
  expect(screen.getByLabelText('Silica to alumina, 9.1 : 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flux ratio, 0.26 : 0.74')).toBeOnTheScreen();
});

test('lists the chart position of every version as text', async () => {
  const studio = await createStudio(LEACH_BASE);
  await createRecipeVersion(studio.context, { recipeId: studio.recipeId, values: buildRecipe() });

  await openChemistry(studio);

  expect(screen.getByText('SiO₂ 3.71 · Al₂O₃ 0.41')).toBeOnTheScreen();
  expect(screen.getByText('SiO₂ 2.81 · Al₂O₃ 0.26')).toBeOnTheScreen();
});

test('names an unknown addition as left out', async () => {
  await openChemistry(await createStudio(LEACH_BASE, [{ material: 'Black stain', percent: 6 }]));

  expect(screen.getByText(/^Left out of the formula.*Black stain/)).toBeOnTheScreen();
});

test('matching an unknown ingredient reveals the formula', async () => {
  const { user } = await openChemistry(await createStudio(ASH_BASE));

  await user.press(screen.getByRole('button', { name: 'Match Calcium ash' }));
  await user.press(await screen.findByRole('radio', { name: 'Bone Ash' }));

  expect(await screen.findByText('Unity formula')).toBeOnTheScreen();
});

test('a match that cannot be saved leaves the picker open with a message', async () => {
  const { user, device } = await openChemistry(await createStudio(ASH_BASE));
  await user.press(screen.getByRole('button', { name: 'Match Calcium ash' }));
  device.sqlDriver.shouldFailWrites = true;

  await user.press(await screen.findByRole('radio', { name: 'Bone Ash' }));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Bone Ash' })).not.toBeChecked();
});

test('resetting a match returns to the assumed analysis', async () => {
  const studio = await createStudio(LEACH_BASE);
  await setMaterialMatch(studio.context, { material: 'Kaolin', analysisName: 'EPK Kaolin' });
  const { user } = await openChemistry(studio);

  await user.press(screen.getByRole('button', { name: 'Kaolin, Your match: EPK Kaolin' }));
  await user.press(await screen.findByRole('button', { name: 'Reset to Kaolin (theoretical)' }));

  expect(await screen.findByText('Assumed: Kaolin (theoretical)')).toBeOnTheScreen();
});
