import { CheckEditorScreen } from '../../screens/checks/CheckEditorScreen';
import { ChecksScreen } from '../../screens/checks/ChecksScreen';
import type { ScreenComponents } from '../types';

export interface CheckParamList {
  Checks: undefined;
  /** With no `checkId`, a new check, for `pieceId` if it is given. */
  CheckEditor: { checkId?: string; pieceId?: string } | undefined;
}

export const CHECK_SCREENS: ScreenComponents<CheckParamList> = {
  Checks: ChecksScreen,
  CheckEditor: CheckEditorScreen,
};
