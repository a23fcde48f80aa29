import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ThemedText } from '../../../components/display/ThemedText';
import { FormTextField } from '../../../components/fields/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { usePlatform } from '../../../contexts/PlatformContext';
import { createGramsSchema } from '../../../domain/recipeNumbers';
import { useRecipeFormatter } from '../../../hooks/glazes/useRecipeFormatter';

interface BatchSizeSheetProps {
  initialGrams: number;
  onDone: (batchGrams: number) => void;
}

export function BatchSizeSheet({ initialGrams, onDone }: BatchSizeSheetProps): ReactNode {
  const { decimalSeparator } = usePlatform().locale;
  const { formatNumber } = useRecipeFormatter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ grams: createGramsSchema(decimalSeparator) })),
    defaultValues: { grams: formatNumber(initialGrams) },
  });
  const submitForm = handleSubmit(({ grams }) => onDone(grams));

  return (
    <FormSheet
      title="Batch size"
      isDirty={formState.isDirty}
      submitButton={{ label: 'Show weights', onPress: () => void submitForm() }}
    >
      <FormTextField
        control={control}
        name="grams"
        label="Base weight in grams"
        hint="Additions go on top of this."
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        trailing={<ThemedText color="textMuted">g</ThemedText>}
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
