import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { useShowToast } from '../../contexts/ToastContext';
import {
  useAddCoverPhotoMutation,
  useUndoAddCoverPhotoMutation,
} from '../../hooks/selection/useSelectionMutations';
import type { PhotoFile } from '../../services/photos/photoRows';
import { PhotoStripField } from '../photos/PhotoStripField';
import { FormSheet } from '../sheets/FormSheet';

interface CoverPhotoSheetProps {
  pieceIds: readonly string[];
  onSaved: () => void;
}

/** Gives every piece the same new cover, and offers Undo. */
export function CoverPhotoSheet({ pieceIds, onSaved }: CoverPhotoSheetProps): ReactNode {
  const showToast = useShowToast();
  const addCoverPhoto = useAddCoverPhotoMutation();
  const undoAddCoverPhoto = useUndoAddCoverPhotoMutation();
  const [photos, setPhotos] = useState<PhotoFile[]>([]);
  const [photo] = photos;
  const pieces = pluralize('piece', pieceIds.length, true);

  function saveCover(): void {
    if (!photo) return;
    const input = { pieceIds, photo };
    addCoverPhoto.mutate(input, {
      onSuccess: () => {
        onSaved();
        showToast({
          message: `Cover changed on ${pieces}`,
          action: { label: 'Undo', onPress: () => undoAddCoverPhoto.mutate(input) },
        });
      },
    });
  }

  return (
    <FormSheet
      title="Cover photo"
      subtitle={`For ${pieces}. Earlier photos are kept.`}
      isDirty={photo !== undefined}
      error={addCoverPhoto.error}
      submitButton={{
        label: 'Set cover',
        isDisabled: !photo,
        isBusy: addCoverPhoto.isPending,
        onPress: saveCover,
      }}
    >
      <PhotoStripField photos={photos} onChange={setPhotos} maxCount={1} />
    </FormSheet>
  );
}
