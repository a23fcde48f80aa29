import { screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '../renderApp';
import type { TestPlatform } from '../testPlatform';
import { findButton } from './controls';

/** Launches the app and opens a blank piece editor from Today. */
export async function openNewPieceEditor(platform?: TestPlatform): Promise<RenderedApp> {
  const app = await renderApp(platform);
  await app.user.press(await findButton('Add'));
  await app.user.press(await findButton('New piece'));
  await screen.findByLabelText('Name');
  return app;
}

/** Launches the app and opens piece No. 1 from the grid. */
export async function openFirstPiece(platform: TestPlatform): Promise<RenderedApp> {
  const app = await renderApp(platform);
  await app.user.press(screen.getByRole('tab', { name: 'Pieces' }));
  await app.user.press(await findButton(/, No\. 1,/));
  await findButton('Edit piece');
  return app;
}
