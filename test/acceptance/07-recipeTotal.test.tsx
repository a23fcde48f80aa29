import { screen } from '@testing-library/react-native';
import { listRecipes } from '../../services/glazes/listRecipes';
import { renderApp } from '../renderApp';
import { createTestContext } from '../testContext';
import { typeNewRecipe } from '../ui/glazes';

test('acceptance 7: saving ingredients that sum to 97 shows a validation error', async () => {
  const context = await createTestContext();
  const { user } = await renderApp(context.platform);
  await typeNewRecipe(user, { Silica: '50', Whiting: '47' });

  await user.press(screen.getByRole('button', { name: 'Save recipe' }));

  expect(await screen.findByRole('alert', { name: /must add up to 100/ })).toBeOnTheScreen();
  expect(screen.getByText('Total 97%')).toBeOnTheScreen();
  expect(await listRecipes(context.database)).toEqual([]);
});
