import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { advanceTime } from './interactions';
import { loadSqlJs, type TestDevice } from './testDevice';
import { createTestPlatform, restartPlatform, type TestPlatform } from './testPlatform';

export interface RenderedApp {
  user: ReturnType<typeof userEvent.setup>;
  platform: TestPlatform;
  device: TestDevice;
  /** Returns the number of `user.press` and `user.longPress` calls so far. */
  getTapCount: () => number;
}

/** Launches the whole app, and resolves when its first screen has replaced the splash screen. */
export async function renderApp(platform = createTestPlatform()): Promise<RenderedApp> {
  const { device } = platform;
  const user = userEvent.setup();
  const tapSpies = [jest.spyOn(user, 'press'), jest.spyOn(user, 'longPress')];

  // WebAssembly compiles in real time, which would exhaust a timeout measured by fake timers.
  await loadSqlJs();
  device.isSplashScreenVisible = true;
  render(<App platform={platform} />);
  await waitFor(() => expect(device.isSplashScreenVisible).toBe(false));
  await advanceTime(0);

  return {
    user,
    platform,
    device,
    getTapCount: () => tapSpies.reduce((count, spy) => count + spy.mock.calls.length, 0),
  };
}

/** Kills the app, so that nothing pending reaches the device, and launches it again. */
export function relaunchApp(platform: TestPlatform): Promise<RenderedApp> {
  const nextPlatform = restartPlatform(platform);
  screen.unmount();
  return renderApp(nextPlatform);
}
