import type { SaleValues } from '../../domain/sales';
import { recordSale, type RecordedSale, type SaleInput } from '../../services/sales/recordSale';
import { deleteSale, undoSale, updateSale } from '../../services/sales/saleChanges';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

/** Plays the haptic of a sale as well. */
export function useRecordSaleMutation(
  errorDisplay: 'toast' | 'inline' = 'toast',
): ServiceMutation<SaleInput, RecordedSale | null> {
  return useServiceMutation(
    async (context, input) => {
      const recordedSale = await recordSale(context, input);
      if (recordedSale) context.platform.haptics.playEffect('success');
      return recordedSale;
    },
    { errorDisplay },
  );
}

export function useUndoSaleMutation(): ServiceMutation<RecordedSale> {
  return useServiceMutation(undoSale);
}

export function useUpdateSaleMutation(saleId: string): ServiceMutation<SaleValues> {
  return useServiceMutation((context, values) => updateSale(context, { saleId, values }), {
    errorDisplay: 'inline',
  });
}

export function useDeleteSaleMutation(
  saleId: string,
): ServiceMutation<{ shouldRestoreStage: boolean }> {
  return useServiceMutation((context, options) => deleteSale(context, { saleId, ...options }));
}
