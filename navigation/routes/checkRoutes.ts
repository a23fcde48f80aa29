import type { ScreenComponents } from '../types';

export interface CheckParamList {
  CheckEditor: { checkId?: string; pieceId?: string } | undefined;
}

export const CHECK_SCREENS: Partial<ScreenComponents<CheckParamList>> = {};
