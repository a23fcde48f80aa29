import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import type { AppVisibility } from '../platform/device';
import { DATE_TIME_PICKER_TEST_ID, DIALOG_TEST_ID } from './fakes/fakeDialogs';
import type { TestDevice } from './testDevice';

/** Moves the clock, and runs the timers and renders that fall due. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function runAndSettle(action: () => void): Promise<void> {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function setAppVisibility(device: TestDevice, visibility: AppVisibility): Promise<void> {
  return runAndSettle(() => device.appState.setVisibility(visibility));
}

export function pressNotification(device: TestDevice, reminderId: string): Promise<void> {
  return runAndSettle(() => device.reminderScheduler.pressReminder(reminderId));
}

/** Delivers both taps before the app can render, as a busy JavaScript thread does. */
export async function pressTwice(buttonName: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name: buttonName });
  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Returns the queries of the open confirmation dialog. */
export async function findDialog(): Promise<ReturnType<typeof within>> {
  return within(await screen.findByTestId(DIALOG_TEST_ID, { includeHiddenElements: true }));
}

export async function pressDialogButton(name: string | RegExp): Promise<void> {
  const dialog = await findDialog();
  await userEvent.press(dialog.getByRole('button', { name, includeHiddenElements: true }));
}

/** Confirms `value` in the open date or time picker. */
export async function pickDateTime(value: Date): Promise<void> {
  const picker = await screen.findByTestId(DATE_TIME_PICKER_TEST_ID);
  await runAndSettle(() => {
    fireEvent(picker, 'confirm', value);
  });
}
