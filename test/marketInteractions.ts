import { screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from './renderApp';
import type { TestContext } from './testContext';

/** Presses the button whose name is `name`, or starts with `name` and a comma. */
export async function pressButton({ user }: RenderedApp, name: string): Promise<void> {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${name}(,|$)`) }));
}

export async function fillField({ user }: RenderedApp, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function openEvent(app: RenderedApp, eventName = 'Spring Fair'): Promise<void> {
  await app.user.press(await screen.findByRole('tab', { name: 'Market' }));
  await pressButton(app, eventName);
}

/** Launches the app on `context`'s studio, and opens an event. */
export async function renderEvent(context: TestContext, eventName?: string): Promise<RenderedApp> {
  const app = await renderApp(context.platform);
  await openEvent(app, eventName);
  return app;
}
