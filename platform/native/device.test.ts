import { impactAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { appState, getDeviceLocale, haptics } from './device';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: true }],
}));

const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};

afterEach(() => jest.restoreAllMocks());

test("reads the user's first locale", () => {
  getLocales.mockReturnValue([GERMAN_LOCALE, { languageTag: 'en-US' }]);

  expect(getDeviceLocale()).toEqual({ ...GERMAN_LOCALE, uses24HourClock: true });
});

test('uses a decimal point for a separator that is not a comma', () => {
  getLocales.mockReturnValue([{ ...GERMAN_LOCALE, decimalSeparator: '٫' }]);

  expect(getDeviceLocale().decimalSeparator).toBe('.');
});

test.each([
  ['active', 'foreground'],
  ['inactive', 'background'],
  ['background', 'background'],
])('reports the app state %s as %s', (state, visibility) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appState.subscribe(listener);

  addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(visibility);
});

test('logs a failed haptic effect instead of throwing', async () => {
  const error = new Error('No vibrator');
  impactAsync.mockRejectedValue(error);
  const warning = new Promise(resolve => jest.spyOn(console, 'warn').mockImplementation(resolve));

  haptics.playEffect('lift');

  expect(await warning).toBe(error);
});
