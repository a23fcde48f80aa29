import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { StepperField } from '../../../components/fields/StepperField';
import { MAX_BATCH_SIZE } from '../../../domain/limits';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { getCodeMessage } from '../../../messages/getErrorMessage';
import type { PieceValues } from '../../../services/pieces/pieceValues';

interface PriceAndQuantityFieldsProps {
  control: Control<PieceValues>;
  /** Only new pieces are made in batches. */
  hasQuantity: boolean;
}

export function PriceAndQuantityFields(props: PriceAndQuantityFieldsProps): ReactNode {
  const { control, hasQuantity } = props;
  const fieldClass = useIsCompact() ? 'w-full' : 'flex-1';
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <FormAmountField control={control} name="price" label="Price" className={fieldClass} />
      {hasQuantity && (
        <Controller
          control={control}
          name="quantity"
          render={({ field, fieldState: { error } }) => (
            <StepperField
              ref={field.ref}
              label="How many"
              min={1}
              max={MAX_BATCH_SIZE}
              value={field.value}
              onChangeText={field.onChange}
              error={error?.message && getCodeMessage(error.message)}
              className={fieldClass}
            />
          )}
        />
      )}
    </View>
  );
}
