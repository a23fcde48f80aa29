import { FiringDetailScreen } from '../../screens/firings/detail/FiringDetailScreen';
import { FiringEditorScreen } from '../../screens/firings/editor/FiringEditorScreen';
import { FiringsScreen } from '../../screens/firings/FiringsScreen';
import { UnloadScreen } from '../../screens/firings/unload/UnloadScreen';
import type { ScreenComponents } from '../types';

export interface FiringParamList {
  Firings: undefined;
  FiringDetail: { firingId: string };
  /** With no `firingId`, a new firing, which holds `pieceIds` if they are given. */
  FiringEditor: { firingId?: string; pieceIds?: string[] } | undefined;
  Unload: { firingId: string };
}

export const FIRING_SCREENS: ScreenComponents<FiringParamList> = {
  Firings: FiringsScreen,
  FiringDetail: FiringDetailScreen,
  FiringEditor: FiringEditorScreen,
  Unload: UnloadScreen,
};
