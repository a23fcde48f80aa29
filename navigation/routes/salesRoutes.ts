import type { ScreenComponents } from '../types';

export interface SalesParamList {
  SalesHistory: undefined;
}

export const SALES_SCREENS: Partial<ScreenComponents<SalesParamList>> = {};
