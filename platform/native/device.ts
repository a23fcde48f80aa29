import * as ExpoHaptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { AppStateMonitor, DeviceLocale, HapticEffect, Haptics } from '../device';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24hourClock ?? false,
  };
}

export const appState: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active' ? 'foreground' : 'background'),
    );
    return () => subscription.remove();
  },
};

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  lift: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  drop: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  playEffect(effect) {
    EFFECT_PLAYERS[effect]().catch(console.warn);
  },
};
