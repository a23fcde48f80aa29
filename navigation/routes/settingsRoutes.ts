import type { ScreenComponents } from '../types';

export interface SettingsParamList {
  Settings: undefined;
}

export const SETTINGS_SCREENS: Partial<ScreenComponents<SettingsParamList>> = {};
