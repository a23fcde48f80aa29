import { createContext } from 'react';
import type { PieceSelection } from '../../components/selection/usePieceSelection';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { BoardDrag } from './drag/useBoardDrag';
import type { CardActions } from './useCardActions';

interface BoardContextValue {
  actions: CardActions;
  drag: BoardDrag;
  liftedGroupId: string | undefined;
  selection: PieceSelection;
}

/** Lets a card reach the Board's state without rendering its column's list again. */
export const BoardContext = createContext<BoardContextValue | null>(null);

export function useBoardContext(): BoardContextValue {
  return useRequiredContext(BoardContext, 'BoardContext');
}
