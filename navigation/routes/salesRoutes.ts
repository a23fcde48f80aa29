import { SalesHistoryScreen } from '../../screens/sales/SalesHistoryScreen';
import type { ScreenComponents } from '../types';

export interface SalesParamList {
  SalesHistory: undefined;
}

export const SALES_SCREENS: ScreenComponents<SalesParamList> = {
  SalesHistory: SalesHistoryScreen,
};
