import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { IconButton } from '../../../components/controls/IconButton';
import { FormTextField } from '../../../components/fields/FormTextField';
import { StackHeader } from '../../../components/layout/StackHeader';
import { PhotoStripField } from '../../../components/photos/PhotoStripField';
import { MAX_PHOTOS_PER_PIECE } from '../../../domain/limits';
import { formatSerialNumber } from '../../../domain/serialNumbers';
import type { DraftStatus } from '../../../hooks/drafts/useDraftAutosave';
import { useIsImportingPhotos } from '../../../hooks/photos/useImportPhotosMutation';
import type { EditorState } from '../../../services/drafts/editorState';
import { joinDetails } from '../../../utils/text';
import { PieceChoiceRows } from './PieceChoiceRows';
import { PieceFormBody } from './PieceFormBody';
import { PriceAndQuantityFields } from './PriceAndQuantityFields';
import { StageField } from './StageField';
import { usePieceEditor } from './usePieceEditor';

const DRAFT_STATUS_LABELS: Record<DraftStatus, string | null> = {
  none: null,
  saved: 'Draft saved',
  failed: 'Draft couldn’t be saved',
};

export function PieceForm({ loadedState }: { loadedState: EditorState }): ReactNode {
  // Edits are measured against the piece as it was on opening, so later refreshes are ignored.
  const [state] = useState(loadedState);
  const { source } = state;
  const { control, ...editor } = usePieceEditor(state);
  const isImportingPhotos = useIsImportingPhotos();

  return (
    <>
      <StackHeader
        exit="close"
        title={source ? 'Edit piece' : 'New piece'}
        subtitle={joinDetails([
          source && formatSerialNumber(source.serialNumber),
          DRAFT_STATUS_LABELS[editor.draftStatus],
        ])}
      >
        {editor.isTouched && (
          <IconButton
            icon={Trash}
            label={source ? 'Discard changes' : 'Discard draft'}
            onPress={() => void editor.confirmDiscard()}
          />
        )}
      </StackHeader>
      <PieceFormBody
        control={control}
        isNewPiece={source === null}
        error={editor.saveError}
        submitButton={{
          isBusy: editor.isSaving,
          isDisabled: isImportingPhotos,
          onPress: editor.submitForm,
        }}
      >
        <Controller
          control={control}
          name="photos"
          render={({ field }) => (
            <PhotoStripField
              photos={field.value}
              onChange={field.onChange}
              maxCount={MAX_PHOTOS_PER_PIECE}
              hasCover
              onBeforePick={editor.flushDraft}
            />
          )}
        />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="What are you making?"
        />
        <StageField control={control} isLocked={source?.hasSale ?? false} />
        <PieceChoiceRows control={control} />
        <PriceAndQuantityFields control={control} hasQuantity={source === null} />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Weight of clay, size, what to try next time"
          multiline
        />
      </PieceFormBody>
    </>
  );
}
