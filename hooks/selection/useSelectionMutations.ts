import { deletePieces } from '../../services/pieces/deletePieces';
import { listPieceIds } from '../../services/pieces/listPieces';
import type { PieceFilter } from '../../services/pieces/pieceFilter';
import {
  addCoverPhoto,
  undoAddCoverPhoto,
  type CoverPhotoInput,
} from '../../services/selection/addCoverPhoto';
import {
  editPieces,
  undoPieceEdit,
  type EditPiecesInput,
  type PieceEditSnapshot,
} from '../../services/selection/editPieces';
import { getSharedValues, type SharedValues } from '../../services/selection/getSharedValues';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

/** For the reads that a press starts. They are mutations so that a failure shows as a toast. */
const READ_OPTIONS = { failureMessage: 'Those pieces couldn’t be loaded. Try again in a moment.' };

export function useListPieceIdsMutation(): ServiceMutation<PieceFilter, string[]> {
  return useServiceMutation(({ database }, filter) => listPieceIds(database, filter), READ_OPTIONS);
}

export function useGetSharedValuesMutation(): ServiceMutation<readonly string[], SharedValues> {
  return useServiceMutation(getSharedValues, READ_OPTIONS);
}

export function useEditPiecesMutation(
  errorDisplay: 'toast' | 'inline',
): ServiceMutation<EditPiecesInput, PieceEditSnapshot> {
  return useServiceMutation(editPieces, { errorDisplay });
}

export function useUndoPieceEditMutation(): ServiceMutation<PieceEditSnapshot> {
  return useServiceMutation(undoPieceEdit);
}

export function useAddCoverPhotoMutation(): ServiceMutation<CoverPhotoInput> {
  return useServiceMutation(addCoverPhoto, { errorDisplay: 'inline' });
}

export function useUndoAddCoverPhotoMutation(): ServiceMutation<CoverPhotoInput> {
  return useServiceMutation(undoAddCoverPhoto);
}

export function useDeleteSelectionMutation(): ServiceMutation<readonly string[]> {
  return useServiceMutation(deletePieces);
}
