import { screen } from '@testing-library/react-native';
import type { RenderedApp } from '../renderApp';

type User = RenderedApp['user'];

export async function openGlazeLab(user: User): Promise<void> {
  await user.press(await screen.findByRole('tab', { name: 'Glaze Lab' }));
}

export async function openRecipe(user: User, name: string): Promise<void> {
  await openGlazeLab(user);
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${name},`) }));
  await screen.findByRole('button', { name: 'Glaze actions' });
}

export async function pressRecipeAction(user: User, label: string): Promise<void> {
  await user.press(screen.getByRole('button', { name: 'Glaze actions' }));
  await user.press(await screen.findByRole('button', { name: label }));
}

/** From an empty Glaze Lab, opens a new recipe and types its name and up to three rows. */
export async function typeNewRecipe(
  user: User,
  percentsByMaterial: Record<string, string>,
): Promise<void> {
  await openGlazeLab(user);
  await user.press(await screen.findByRole('button', { name: 'Add a recipe' }));
  await user.paste(await screen.findByLabelText('Name'), 'Celadon');
  for (const [index, [material, percent]] of Object.entries(percentsByMaterial).entries()) {
    await user.paste(screen.getByLabelText(`Material ${index + 1}`), material);
    await user.paste(screen.getByLabelText(`Material ${index + 1} percent`), percent);
  }
}
