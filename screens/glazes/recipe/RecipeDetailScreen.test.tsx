import { screen } from '@testing-library/react-native';
import { createRecipeVersion } from '../../../services/glazes/saveRecipe';
import {
  buildRecipe,
  insertPieceGlazes,
  insertRecipe,
  insertTile,
} from '../../../test/builders/glazes';
import { insertPiece } from '../../../test/builders/pieces';
import { pressDialogButton } from '../../../test/interactions';
import { relaunchApp, renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { openRecipe, pressRecipeAction } from '../../../test/ui/glazes';

async function createStudio() {
  const context = await createTestContext();
  return { context, ...(await insertRecipe(context)) };
}

async function openTenmoku({ platform }: Awaited<ReturnType<typeof createTestContext>>) {
  const app = await renderApp(platform);
  await openRecipe(app.user, 'Tenmoku');
  await screen.findByText('Batch');
  return app;
}

test('a typed batch size changes the weights', async () => {
  const { user } = await openTenmoku((await createStudio()).context);

  await user.press(screen.getByRole('button', { name: 'Other batch size' }));
  await user.paste(await screen.findByLabelText('Base weight in grams'), '7,500');
  await user.press(screen.getByRole('button', { name: 'Show weights' }));

  expect(
    await screen.findByRole('checkbox', { name: 'Red iron oxide, 2%, 150 g' }),
  ).toBeOnTheScreen();
});

test('the batch size and ticks survive a restart', async () => {
  const { user, platform } = await openTenmoku((await createStudio()).context);
  await user.press(screen.getByRole('radio', { name: '5 kg' }));
  await user.press(screen.getByRole('checkbox', { name: /^Silica/ }));

  const relaunched = await relaunchApp(platform);
  await openRecipe(relaunched.user, 'Tenmoku');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Silica, 25%, 1,250 g',
  );
});

test('a tick does not carry over to another batch size', async () => {
  const { user } = await openTenmoku((await createStudio()).context);
  await user.press(screen.getByRole('checkbox', { name: /^Silica/ }));

  await user.press(screen.getByRole('radio', { name: '5 kg' }));

  expect(screen.getByRole('checkbox', { name: /^Silica/ })).not.toBeChecked();
});

test('Compare starts with the latest version and the one before it', async () => {
  const { context, recipeId } = await createStudio();
  const values = buildRecipe({ additions: [{ material: 'Red iron oxide', percent: 8 }] });
  await createRecipeVersion(context, { recipeId, values });
  const { user } = await openTenmoku(context);

  await user.press(screen.getByRole('button', { name: 'Compare' }));

  expect(await screen.findByText('2% to 8%')).toBeOnTheScreen();
});

test('a version leads to its pieces', async () => {
  const { context, versionId } = await createStudio();
  await insertPieceGlazes(context, [await insertPiece(context, { name: 'Tea bowl' })], [versionId]);
  const { user } = await openTenmoku(context);

  await user.press(screen.getByRole('button', { name: 'On 1 piece' }));

  expect(await screen.findByRole('button', { name: 'Tea bowl, No. 1 · Idea' })).toBeOnTheScreen();
});

test('deleting an unused recipe returns to the Glaze Lab', async () => {
  const { user } = await openTenmoku((await createStudio()).context);

  await pressRecipeAction(user, 'Delete');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No glazes yet')).toBeOnTheScreen();
});

test('deleting a recipe in use offers to archive it', async () => {
  const { context, versionId } = await createStudio();
  await insertTile(context, versionId);
  const { user } = await openTenmoku(context);

  await pressRecipeAction(user, 'Delete');
  await pressDialogButton('Archive');

  expect(await screen.findByText('Archived · 1 tile')).toBeOnTheScreen();
});
