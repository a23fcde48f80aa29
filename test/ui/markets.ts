import { renderApp, type RenderedApp } from '../renderApp';
import type { TestContext } from '../testContext';
import { launchOnTab, pressButton, pressControl } from './controls';

export async function openEvent(app: RenderedApp, eventName = 'Spring Fair'): Promise<void> {
  await pressControl(app, 'tab', 'Market');
  await pressButton(app, eventName);
}

/** Launches the app on `context`'s studio, and opens an event. */
export async function renderEvent(context: TestContext, eventName?: string): Promise<RenderedApp> {
  const app = await renderApp(context.platform);
  await openEvent(app, eventName);
  return app;
}

/** Launches the app on `context`'s studio, and opens Sales History. */
export async function renderSalesHistory(context: TestContext): Promise<RenderedApp> {
  const app = await launchOnTab(context, 'Market');
  await pressButton(app, 'Sales History');
  return app;
}
