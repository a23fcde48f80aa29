import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { createAmountSchema } from '../../domain/inputSchemas';
import { formatFieldAmount } from '../../domain/money';
import { FormAmountField } from '../fields/FormAmountField';
import { FormSheet } from './FormSheet';

/** Amounts are in minor units. */
export interface PriceSheetProps {
  title: string;
  subtitle?: string;
  fieldLabel: string;
  initialPrice: number | null;
  submitLabel: string;
  isBusy?: boolean;
  error?: Error | null;
  onSubmit: (price: number) => void;
  /** Follows the field. */
  children?: ReactNode;
}

export function PriceSheet(props: PriceSheetProps): ReactNode {
  const { title, subtitle, fieldLabel, initialPrice, submitLabel, isBusy, error } = props;
  const money = useMoneyFormatter();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ price: createAmountSchema(money) })),
    defaultValues: { price: formatFieldAmount(initialPrice, money) },
  });
  const submitForm = (): void => void handleSubmit(({ price }) => props.onSubmit(price))();

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      isDirty={formState.isDirty}
      error={error}
      submitButton={{ label: submitLabel, isBusy, onPress: submitForm }}
    >
      <FormAmountField
        control={control}
        name="price"
        label={fieldLabel}
        autoFocus
        onSubmitEditing={submitForm}
      />
      {props.children}
    </FormSheet>
  );
}
