import { AboutScreen } from '../../screens/settings/AboutScreen';
import { CatalogScreen } from '../../screens/settings/CatalogScreen';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { StagesScreen } from '../../screens/settings/StagesScreen';
import type { CatalogKind } from '../../services/catalog/catalogItems';
import type { ScreenComponents } from '../types';

export interface SettingsParamList {
  Settings: undefined;
  Stages: undefined;
  Catalog: { kind: CatalogKind };
  About: undefined;
  Licenses: undefined;
}

export const SETTINGS_SCREENS: ScreenComponents<SettingsParamList> = {
  Settings: SettingsScreen,
  Stages: StagesScreen,
  Catalog: CatalogScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
};
