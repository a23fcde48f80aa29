import { PieceDetailScreen } from '../../screens/pieces/detail/PieceDetailScreen';
import { PieceEditorScreen } from '../../screens/pieces/editor/PieceEditorScreen';
import { JournalEntryEditorScreen } from '../../screens/pieces/journal/JournalEntryEditorScreen';
import type { EditorTarget } from '../../services/drafts/editorState';
import type { ScreenComponents } from '../types';

export interface PieceParamList {
  PieceDetail: { pieceId: string };
  /** With no parameters, a new piece. */
  PieceEditor: EditorTarget | undefined;
  /** With no `entryId`, a new entry. */
  JournalEntryEditor: { pieceId: string; entryId?: string };
}

export const PIECE_SCREENS: ScreenComponents<PieceParamList> = {
  PieceDetail: PieceDetailScreen,
  PieceEditor: PieceEditorScreen,
  JournalEntryEditor: JournalEntryEditorScreen,
};
