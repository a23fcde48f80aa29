import { screen } from '@testing-library/react-native';
import { pressButton } from './marketInteractions';
import { renderApp, type RenderedApp } from './renderApp';
import type { TestContext } from './testContext';

/** Launches the app on `context`'s studio, and opens Sales History. */
export async function renderSalesHistory(context: TestContext): Promise<RenderedApp> {
  const app = await renderApp(context.platform);
  await app.user.press(await screen.findByRole('tab', { name: 'Market' }));
  await pressButton(app, 'Sales History');
  return app;
}
