import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { RowGroup } from '../../../components/display/RowGroup';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { FormTextField } from '../../../components/fields/FormTextField';
import { LocalDateRow } from '../../../components/fields/LocalDateRow';
import { FormBody } from '../../../components/layout/FormBody';
import { useAskChoice } from '../../../contexts/ConfirmationContext';
import { useMoneyFormatter, useStages } from '../../../contexts/StudioSetupContext';
import { formatPlainAmount } from '../../../domain/money';
import { createSaleSchema } from '../../../domain/sales';
import {
  useDeleteSaleMutation,
  useUpdateSaleMutation,
} from '../../../hooks/markets/useSaleMutations';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { SaleSummary } from '../../../services/sales/saleQueries';
import { PaymentMethodField } from './PaymentMethodField';
import { SoldPieceCard } from './SoldPieceCard';

interface SaleFormProps {
  sale: SaleSummary;
  /** Called after the sale is saved or deleted. */
  onDone: () => void;
}

export function SaleForm({ sale, onDone }: SaleFormProps): ReactNode {
  const money = useMoneyFormatter();
  const askToDelete = useAskToDelete(sale);
  const updateSale = useUpdateSaleMutation(sale.id);
  const deleteSale = useDeleteSaleMutation(sale.id);
  const { description, method, localDate } = sale;
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(createSaleSchema(money)),
    defaultValues: { description, method, localDate, price: formatPlainAmount(sale.price, money) },
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  function leaveForm(): void {
    disableGuard();
    onDone();
  }

  async function confirmDeletion(): Promise<void> {
    const shouldRestoreStage = await askToDelete();
    if (shouldRestoreStage === undefined) return;
    deleteSale.mutate({ shouldRestoreStage }, { onSuccess: leaveForm });
  }

  const submitForm = handleSubmit(() => updateSale.mutate(getValues(), { onSuccess: leaveForm }));

  return (
    <FormBody
      error={updateSale.error}
      submitButton={{
        label: 'Save sale',
        isBusy: updateSale.isPending || updateSale.isSuccess,
        onPress: () => void submitForm(),
      }}
    >
      <SoldPieceCard sale={sale} />
      <FormTextField control={control} name="description" label="Description" />
      <FormAmountField control={control} name="price" label="Price" />
      <Controller
        control={control}
        name="method"
        render={({ field }) => <PaymentMethodField value={field.value} onChange={field.onChange} />}
      />
      <RowGroup>
        <Controller
          control={control}
          name="localDate"
          render={({ field }) => (
            <LocalDateRow label="Date" value={field.value} onChange={field.onChange} />
          )}
        />
      </RowGroup>
      <Button
        variant="danger"
        icon={Trash}
        label="Delete sale"
        onPress={() => void confirmDeletion()}
      />
    </FormBody>
  );
}

/** Returns a function that resolves to whether to restore the stage, or undefined on cancel. */
function useAskToDelete(sale: SaleSummary): () => Promise<boolean | undefined> {
  const askChoice = useAskChoice();
  const stages = useStages();
  const previousStage =
    stages.find(stage => stage.id === sale.previousStageId) ??
    stages.find(stage => stage.kind === 'finished');
  const title = 'Delete this sale?';

  if (sale.pieceId === null || !previousStage) {
    return () =>
      askChoice({
        title,
        message: 'It will be taken out of your totals.',
        choices: [{ value: false, label: 'Delete', isDestructive: true }],
      });
  }
  return () =>
    askChoice({
      title,
      message: `Should ${sale.description} go back to ${previousStage.name}?`,
      choices: [
        { value: true, label: 'Delete and move back', isDestructive: true },
        { value: false, label: 'Delete only', isDestructive: true },
      ],
    });
}
