import { screen } from '@testing-library/react-native';
import { getRecipe } from '../../services/glazes/getRecipe';
import { buildRecipe, insertRecipe, insertTile } from '../builders/glazes';
import { findDialog, pressDialogButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestContext } from '../testContext';
import { openRecipe, pressRecipeAction } from '../ui/glazes';

async function editTestedVersion() {
  const context = await createTestContext();
  const { recipeId, versionId } = await insertRecipe(context, { notes: 'Sieve at 80 mesh' });
  await insertTile(context, versionId);
  const { user } = await renderApp(context.platform);
  await openRecipe(user, 'Tenmoku');
  await pressRecipeAction(user, 'Edit version 1');
  return { context, user, recipeId };
}

test('acceptance 6: editing a version that a test tile uses is refused, with the reason', async () => {
  await editTestedVersion();

  const dialog = await findDialog();
  expect(
    dialog.getByText(/Version 1 is used by 1 test tile/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('acceptance 6: "New version" creates v2 with a copy of the values of v1', async () => {
  const { context, user, recipeId } = await editTestedVersion();

  await pressDialogButton('New version');
  await user.press(await screen.findByRole('button', { name: 'Save new version' }));

  expect(await screen.findByRole('radio', { name: 'v2 · latest' })).toBeChecked();
  const { ingredients, additions } = buildRecipe();
  expect((await getRecipe(context.database, recipeId)).versions).toMatchObject([
    { versionNumber: 2, ingredients, additions, notes: 'Sieve at 80 mesh' },
    { versionNumber: 1, ingredients, additions, notes: 'Sieve at 80 mesh' },
  ]);
});
