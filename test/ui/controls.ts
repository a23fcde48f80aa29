import { screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '../renderApp';
import type { TestContext } from '../testContext';

type Role = 'button' | 'checkbox' | 'radio' | 'tab';

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name });
}

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name });
}

export async function pressControl(
  { user }: RenderedApp,
  role: Role,
  name: string | RegExp,
): Promise<void> {
  await user.press(await screen.findByRole(role, { name }));
}

/** A string matches the whole name, or its start up to a comma, after which a row lists details. */
export function pressButton(app: RenderedApp, name: string | RegExp): Promise<void> {
  return pressControl(app, 'button', typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name);
}

export async function fillField({ user }: RenderedApp, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function launchOnTab(context: TestContext, tabName: string): Promise<RenderedApp> {
  const app = await renderApp(context.platform);
  await pressControl(app, 'tab', tabName);
  return app;
}
