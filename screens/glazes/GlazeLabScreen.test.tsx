import { screen, waitFor } from '@testing-library/react-native';
import { setRecipeArchived } from '../../services/glazes/removeRecipe';
import { insertFiring } from '../../test/builders/firings';
import { insertRecipe, insertTile } from '../../test/builders/glazes';
import { pressDialogButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';
import { openGlazeLab, openRecipe } from '../../test/ui/glazes';

async function openTilesWithRatings(ratings: (number | null)[]) {
  const context = await createTestContext();
  const { versionId } = await insertRecipe(context);
  for (const rating of ratings) await insertTile(context, versionId, { rating });
  const { user } = await renderApp(context.platform);
  await openGlazeLab(user);
  await user.press(await screen.findByRole('tab', { name: 'Test tiles' }));
  return user;
}

test('search finds a recipe by one of its materials', async () => {
  const context = await createTestContext();
  await insertRecipe(context);
  await insertRecipe(context, {
    name: 'Floating blue',
    additions: [{ material: 'Rutile', percent: 4 }],
  });
  const { user } = await renderApp(context.platform);
  await openGlazeLab(user);

  await user.paste(await screen.findByLabelText('Search name or material'), 'RUTILE');

  expect(screen.getByText('Floating blue')).toBeOnTheScreen();
  expect(screen.queryByText('Tenmoku')).toBeNull();
});

test('an archived recipe is listed only under Archived', async () => {
  const context = await createTestContext();
  const { recipeId } = await insertRecipe(context);
  await setRecipeArchived(context, { recipeId, isArchived: true });
  const { user } = await renderApp(context.platform);
  await openGlazeLab(user);
  await screen.findByText(/All your glazes are archived/);

  await user.press(screen.getByRole('radio', { name: 'Archived' }));

  expect(screen.getByText('Tenmoku')).toBeOnTheScreen();
});

test('"4 or higher" hides the other tiles', async () => {
  const user = await openTilesWithRatings([3, 4, null]);

  await user.press(await screen.findByRole('checkbox', { name: '4 or higher' }));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Tile T/ })).toHaveAccessibleName(
      'Tile T2, Tenmoku v1, Rated 4 of 5',
    ),
  );
});

test('a tile is rated with one tap on its screen', async () => {
  const user = await openTilesWithRatings([null]);
  await user.press(await screen.findByRole('button', { name: /^Tile T1/ }));

  await user.press(await screen.findByRole('radio', { name: '5 of 5' }));

  expect(await screen.findByText('Rated 5 of 5')).toBeOnTheScreen();
});

test('a deleted tile leaves the grid', async () => {
  const user = await openTilesWithRatings([2]);
  await user.press(await screen.findByRole('button', { name: /^Tile T1/ }));

  await user.press(await screen.findByRole('button', { name: 'Delete tile' }));
  await pressDialogButton('Delete');

  expect(await screen.findByText('No test tiles yet')).toBeOnTheScreen();
});

test('a tile with no glaze is refused beside that row', async () => {
  const user = await openTilesWithRatings([]);
  await user.press(await screen.findByRole('button', { name: 'Add a test tile' }));

  await user.press(await screen.findByRole('button', { name: 'Save tile' }));

  expect(
    await screen.findByRole('alert', { name: 'Choose the glaze on this tile.' }),
  ).toBeOnTheScreen();
});

test('a tile is added from its recipe in two taps', async () => {
  const context = await createTestContext();
  await insertRecipe(context);
  const { user, getTapCount } = await renderApp(context.platform);
  await openRecipe(user, 'Tenmoku');
  const initialTapCount = getTapCount();

  await user.press(await screen.findByRole('button', { name: 'Add tile' }));
  await user.press(await screen.findByRole('button', { name: 'Save tile' }));

  expect(
    await screen.findByRole('button', { name: 'Tile T1, Tenmoku v1, Not rated' }),
  ).toBeOnTheScreen();
  expect(getTapCount() - initialTapCount).toBe(2);
});

test('a tile leads to its firing, which lists it', async () => {
  const context = await createTestContext();
  const { versionId } = await insertRecipe(context);
  await insertTile(context, versionId, { firingId: await insertFiring(context) });
  const { user } = await renderApp(context.platform);
  await openRecipe(user, 'Tenmoku');
  await user.press(await screen.findByRole('button', { name: /^Tile T1/ }));

  await user.press(await screen.findByRole('button', { name: /^Firing, .*cone/ }));

  expect(await screen.findByRole('button', { name: /^Tile T1/ })).toBeOnTheScreen();
});

test('"Show all glazes" clears a search with no matches', async () => {
  const context = await createTestContext();
  await insertRecipe(context);
  const { user } = await renderApp(context.platform);
  await openGlazeLab(user);
  await user.paste(await screen.findByLabelText('Search name or material'), 'uranium');

  await user.press(screen.getByRole('button', { name: 'Show all glazes' }));

  expect(screen.getByText('Tenmoku')).toBeOnTheScreen();
});
