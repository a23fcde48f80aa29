import type { ScreenComponents } from '../types';

export interface PieceParamList {
  PieceDetail: { pieceId: string };
  /** With no parameters, a new piece. `templatePieceId` starts a new piece from a saved one. */
  PieceEditor: { pieceId?: string; draftId?: string; templatePieceId?: string } | undefined;
}

export const PIECE_SCREENS: Partial<ScreenComponents<PieceParamList>> = {};
