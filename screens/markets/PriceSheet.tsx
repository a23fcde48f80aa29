import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormAmountField } from '../../components/fields/FormAmountField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { createAmountSchema } from '../../domain/inputSchemas';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { formatFieldAmount } from './formatFieldAmount';

interface PriceSheetProps {
  group: PieceGroup;
  submitLabel: string;
  isBusy?: boolean;
  error?: Error | null;
  /** Receives minor units. */
  onSubmit: (price: number) => void;
}

/** Asks for the price of a piece, or of each piece of a batch. */
export function PriceSheet(props: PriceSheetProps): ReactNode {
  const { group, submitLabel, isBusy, error, onSubmit } = props;
  const money = useMoneyFormatter();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ price: createAmountSchema(money) })),
    defaultValues: { price: formatFieldAmount(group.price, money) },
  });
  const submit = (): void => void handleSubmit(({ price }) => onSubmit(price))();

  return (
    <FormSheet
      title={group.name}
      subtitle={group.price === null ? 'No price yet' : undefined}
      isDirty={formState.isDirty}
      error={error}
      submitButton={{ label: submitLabel, isBusy, onPress: submit }}
    >
      <FormAmountField
        control={control}
        name="price"
        label={group.pieceIds.length > 1 ? 'Price each' : 'Price'}
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
