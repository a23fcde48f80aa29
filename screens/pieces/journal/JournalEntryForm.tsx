import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/fields/FormTextField';
import { FormBody } from '../../../components/layout/FormBody';
import { PhotoStripField } from '../../../components/photos/PhotoStripField';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { MAX_PHOTOS_PER_PIECE } from '../../../domain/limits';
import { useFormSnapshot } from '../../../hooks/drafts/useFormSnapshot';
import {
  useDeleteJournalEntryMutation,
  useSaveJournalEntryMutation,
} from '../../../hooks/journal/useJournalMutations';
import { useIsImportingPhotos } from '../../../hooks/photos/useImportPhotosMutation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import {
  journalEntrySchema,
  type JournalEntryValues,
} from '../../../services/journal/journalEntries';

interface JournalEntryFormProps {
  pieceId: string;
  /** Undefined for a new entry. */
  entryId: string | undefined;
  initialValues: JournalEntryValues;
}

export function JournalEntryForm(props: JournalEntryFormProps): ReactNode {
  const { pieceId, entryId, initialValues } = props;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saveEntry = useSaveJournalEntryMutation(pieceId, entryId);
  const deleteEntry = useDeleteJournalEntryMutation();
  const isImportingPhotos = useIsImportingPhotos();
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(journalEntrySchema),
  });
  const pickerProps = useFormSnapshot(`journal.${entryId ?? pieceId}`, { getValues, reset });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: 'Its note and photos leave the journal.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteEntry.mutate(id, { onSuccess: closeForm });
  }

  const submitForm = handleSubmit(values => saveEntry.mutate(values, { onSuccess: closeForm }));

  return (
    <FormBody
      error={saveEntry.error}
      submitButton={{
        label: 'Save entry',
        isBusy: formState.isSubmitting || saveEntry.isPending || saveEntry.isSuccess,
        isDisabled: isImportingPhotos,
        onPress: () => void submitForm(),
      }}
    >
      <Controller
        control={control}
        name="photos"
        rules={{ deps: 'text' }}
        render={({ field }) => (
          <PhotoStripField
            {...pickerProps}
            photos={field.value}
            onChange={field.onChange}
            maxCount={MAX_PHOTOS_PER_PIECE}
          />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="What you did, and what you noticed"
        multiline
      />
      {entryId !== undefined && (
        <Button
          variant="danger"
          label="Delete entry"
          icon={Trash}
          onPress={() => void confirmDeletion(entryId)}
        />
      )}
    </FormBody>
  );
}
