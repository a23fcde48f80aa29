import type { ScreenComponents } from '../types';

export interface FiringParamList {
  Firings: undefined;
  FiringDetail: { firingId: string };
  FiringEditor: { firingId?: string; pieceIds?: string[] } | undefined;
}

export const FIRING_SCREENS: Partial<ScreenComponents<FiringParamList>> = {};
