import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import { useRef } from 'react';
import { useAskChoice } from '../../contexts/ConfirmationContext';
import { useShowSheet } from '../../contexts/SheetContext';
import { useStages } from '../../contexts/StudioSetupContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { StageRow } from '../../database/tables/catalog';
import {
  useListUnsoldPieceIdsMutation,
  useMovePiecesMutation,
  useUndoStageMoveMutation,
} from '../../hooks/board/useStageMoveMutations';
import type { StageMove } from '../../services/stages/stageMoves';
import { StageSheet } from './StageSheet';

/** Each function resolves to false if the user cancels or the move fails, and never rejects. */
interface PieceMover {
  moveToStage: (pieceIds: readonly string[], stageId: string) => Promise<boolean>;
  /** Asks for the stage first. */
  chooseStage: (pieceIds: readonly string[], currentStageId?: string) => Promise<boolean>;
}

/** Moves pieces with Undo. A move to a sold stage first offers to record the sale. */
export function useMovePieces(): PieceMover {
  const navigation = useNavigation();
  const stages = useStages();
  const askChoice = useAskChoice();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const move = useMovePiecesMutation();
  const undoMove = useUndoStageMoveMutation();
  const listUnsoldIds = useListUnsoldPieceIdsMutation();
  const isMoving = useRef(false);

  async function moveWithUndo(pieceIds: readonly string[], stage: StageRow): Promise<boolean> {
    // The second tap of a double tap would move nothing, and its toast would replace the Undo.
    if (isMoving.current) return false;
    isMoving.current = true;
    const stageMove = await move.mutateAsync({ pieceIds, stageId: stage.id }).finally(() => {
      isMoving.current = false;
    });
    const undoAction = { label: 'Undo', onPress: () => undoMove.mutate(stageMove) };
    showToast({
      message: describeMove(stageMove, stage.name),
      action: stageMove.movedPieces.length > 0 ? undoAction : undefined,
    });
    return true;
  }

  async function sellOrMove(pieceIds: readonly string[], stage: StageRow): Promise<boolean> {
    const unsoldIds = await listUnsoldIds.mutateAsync(pieceIds);
    if (unsoldIds.length === 0) return moveWithUndo(pieceIds, stage);

    const choice = await askChoice({
      title: 'Record the sale?',
      message: `A sale adds the money to your sales history. Just moving to ${stage.name} doesn’t.`,
      choices: [
        { value: 'sell', label: 'Record sale' },
        { value: 'move', label: 'Just move' },
      ],
    });
    if (choice === 'move') return moveWithUndo(unsoldIds, stage);
    if (choice === 'sell') navigation.navigate('RecordSale', { pieceIds: unsoldIds });
    return choice === 'sell';
  }

  async function moveToStage(pieceIds: readonly string[], stageId: string): Promise<boolean> {
    const stage = stages.find(({ id }) => id === stageId);
    if (!stage) return false;
    const result =
      stage.kind === 'sold' ? sellOrMove(pieceIds, stage) : moveWithUndo(pieceIds, stage);
    // The mutation that failed has already shown its error.
    return result.catch(() => false);
  }

  async function chooseStage(
    pieceIds: readonly string[],
    currentStageId?: string,
  ): Promise<boolean> {
    const stageId = await showSheet<string>(close => (
      <StageSheet
        title="Move to…"
        subtitle={pieceIds.length > 1 ? pluralize('piece', pieceIds.length, true) : undefined}
        selectedStageId={currentStageId}
        onSelect={close}
      />
    ));
    if (stageId === undefined || stageId === currentStageId) return false;
    return moveToStage(pieceIds, stageId);
  }

  return { moveToStage, chooseStage };
}

function describeMove({ movedPieces }: StageMove, stageName: string): string {
  const [firstPiece] = movedPieces;
  if (!firstPiece) return `Already in ${stageName}`;
  const subject = movedPieces.length === 1 ? firstPiece.pieceName : `${movedPieces.length} pieces`;
  return `${subject} moved to ${stageName}`;
}
