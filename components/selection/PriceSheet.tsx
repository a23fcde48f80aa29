import { zodResolver } from '@hookform/resolvers/zod';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { createAmountSchema } from '../../domain/inputSchemas';
import { TextButton } from '../controls/TextButton';
import { FormAmountField } from '../fields/FormAmountField';
import { FormSheet } from '../sheets/FormSheet';
import { useEditPieces } from './useEditPieces';

interface PriceSheetProps {
  pieceIds: readonly string[];
  onSaved: () => void;
}

/** Gives every piece the same price, or none. */
export function PriceSheet({ pieceIds, onSaved }: PriceSheetProps): ReactNode {
  const { saveEdit, isSaving, error } = useEditPieces(pieceIds, 'inline');
  const priceSchema = createAmountSchema(useMoneyFormatter());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ price: priceSchema })),
    defaultValues: { price: '' },
  });
  const savePrice = (value: number | null): void => saveEdit({ field: 'price', value }, onSaved);
  const submit = (): void => void handleSubmit(({ price }) => savePrice(price))();

  return (
    <FormSheet
      title="Price"
      subtitle={pluralize('piece', pieceIds.length, true)}
      isDirty={formState.isDirty}
      error={error}
      submitButton={{ label: 'Set price', isBusy: isSaving, onPress: submit }}
    >
      <FormAmountField
        control={control}
        name="price"
        label="Price of each"
        autoFocus
        onSubmitEditing={submit}
      />
      <TextButton label="Remove the price" onPress={() => savePrice(null)} />
    </FormSheet>
  );
}
