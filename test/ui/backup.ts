import { screen } from '@testing-library/react-native';
import { pressDialogButton } from '../interactions';
import type { RenderedApp } from '../renderApp';
import { findButton } from './controls';

/** Starts on any tab. */
export async function pressSettingsRow({ user }: RenderedApp, name: RegExp): Promise<void> {
  await user.press(screen.getByRole('tab', { name: 'Today' }));
  await user.press(await findButton('Settings'));
  await user.press(await findButton(name));
}

/** Starts on the restore preview, and ends on Today. */
export async function completeRestore({ user }: RenderedApp): Promise<void> {
  await user.press(await findButton(/^Restore this/));
  await pressDialogButton('Restore');
  await user.press(await findButton('Open my studio'));
  await screen.findByRole('tab', { name: 'Today' });
}
