import pluralize from 'pluralize';
import { useShowToast } from '../../contexts/ToastContext';
import {
  useEditPiecesMutation,
  useUndoPieceEditMutation,
} from '../../hooks/selection/useSelectionMutations';
import type { PieceEdit } from '../../services/selection/editPieces';

const FIELD_LABELS: Record<PieceEdit['field'], string> = {
  clayBodyId: 'Clay',
  locationId: 'Location',
  price: 'Price',
  pieceTags: 'Tags',
  pieceGlazes: 'Glazes',
};

interface PieceEditor {
  /** `onSaved` runs after the commit only, so a sheet that it closes survives a failed save. */
  saveEdit: (edit: PieceEdit, onSaved: () => void) => void;
  isSaving: boolean;
  error: Error | null;
}

/** Saves an edit of all of `pieceIds`, and offers Undo. */
export function useEditPieces(
  pieceIds: readonly string[],
  errorDisplay: 'toast' | 'inline',
): PieceEditor {
  const showToast = useShowToast();
  const editMutation = useEditPiecesMutation(errorDisplay);
  const undoMutation = useUndoPieceEditMutation();

  function saveEdit(edit: PieceEdit, onSaved: () => void): void {
    editMutation.mutate(
      { pieceIds, edit },
      {
        onSuccess: snapshot => {
          const pieces = pluralize('piece', snapshot.pieceIds.length, true);
          onSaved();
          showToast({
            message: `${FIELD_LABELS[edit.field]} changed on ${pieces}`,
            action: { label: 'Undo', onPress: () => undoMutation.mutate(snapshot) },
          });
        },
      },
    );
  }

  return { saveEdit, isSaving: editMutation.isPending, error: editMutation.error };
}
