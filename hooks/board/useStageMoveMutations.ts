import { listUnsoldPieceIds } from '../../services/pieces/listPieces';
import { movePieces, type StageMove, type StageMoveInput } from '../../services/stages/stageMoves';
import { undoStageMove } from '../../services/stages/undoStageMove';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

export function useMovePiecesMutation(): ServiceMutation<StageMoveInput, StageMove> {
  return useServiceMutation(movePieces);
}

export function useUndoStageMoveMutation(): ServiceMutation<StageMove> {
  return useServiceMutation(undoStageMove);
}

/** A read that a press starts, so that its failure is a toast. */
export function useListUnsoldPieceIdsMutation(): ServiceMutation<readonly string[], string[]> {
  return useServiceMutation(({ database }, pieceIds) => listUnsoldPieceIds(database, pieceIds));
}
