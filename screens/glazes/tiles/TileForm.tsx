import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/fields/FormTextField';
import { FormBody } from '../../../components/layout/FormBody';
import { PhotoStripField } from '../../../components/photos/PhotoStripField';
import { useShowToast } from '../../../contexts/ToastContext';
import { useFormSnapshot } from '../../../hooks/drafts/useFormSnapshot';
import { useSaveTileMutation } from '../../../hooks/glazes/useTileMutations';
import { useIsImportingPhotos } from '../../../hooks/photos/useImportPhotosMutation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import {
  MAX_PHOTOS_PER_TILE,
  tileSchema,
  type TileValues,
} from '../../../services/glazes/saveTile';
import { RatingField } from './RatingField';
import { TileLinkRows } from './TileLinkRows';

interface TileFormProps {
  /** Absent for a new tile. */
  tileId?: string;
  initialValues: TileValues;
}

export function TileForm({ tileId, initialValues }: TileFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isImportingPhotos = useIsImportingPhotos();
  const saveTile = useSaveTileMutation(tileId);
  const { control, handleSubmit, formState, getValues, reset } = useForm<TileValues>({
    resolver: zodResolver(tileSchema),
    defaultValues: initialValues,
  });
  // The suggested code of a new tile stays the same until a tile is saved with it.
  const formKey = `tile.${tileId ?? `${initialValues.tileCode}.${initialValues.recipeVersionId}`}`;
  const pickerProps = useFormSnapshot(formKey, { getValues, reset });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  function closeAfterSave(): void {
    disableGuard();
    navigation.goBack();
    showToast({ message: 'Test tile saved' });
  }

  const submitForm = handleSubmit(values => saveTile.mutate(values, { onSuccess: closeAfterSave }));

  return (
    <FormBody
      error={saveTile.error}
      submitButton={{
        label: 'Save tile',
        isBusy: saveTile.isPending || saveTile.isSuccess,
        isDisabled: isImportingPhotos,
        onPress: () => void submitForm(),
      }}
    >
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoStripField
            {...pickerProps}
            photos={field.value}
            onChange={field.onChange}
            maxCount={MAX_PHOTOS_PER_TILE}
            hasCover
          />
        )}
      />
      <TileLinkRows control={control} />
      <FormTextField
        control={control}
        name="tileCode"
        label="Code"
        hint="Write it on the back of the tile."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="rating"
        render={({ field }) => <RatingField rating={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="result"
        label="Result and notes"
        placeholder="Coats, colour, surface, any faults"
        multiline
      />
    </FormBody>
  );
}
