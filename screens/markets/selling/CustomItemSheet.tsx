import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { FormTextField } from '../../../components/fields/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import type { BasketItem } from '../../../domain/basket';
import { createAmountSchema, optionalNameSchema } from '../../../domain/inputSchemas';

const DEFAULT_DESCRIPTION = 'Custom item';

export function CustomItemSheet({ onAdd }: { onAdd: (item: BasketItem) => void }): ReactNode {
  const priceSchema = createAmountSchema(useMoneyFormatter());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ price: priceSchema, description: optionalNameSchema })),
    defaultValues: { price: '', description: '' },
  });
  const submitForm = handleSubmit(({ price, description }) =>
    onAdd({ pieceId: null, price, description: description || DEFAULT_DESCRIPTION }),
  );

  return (
    <FormSheet
      title="Custom item"
      subtitle="For anything that isn’t in your records"
      isDirty={formState.isDirty}
      submitButton={{ label: 'Add to basket', onPress: () => void submitForm() }}
    >
      <FormAmountField control={control} name="price" label="Price" autoFocus />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder={DEFAULT_DESCRIPTION}
      />
    </FormSheet>
  );
}
