import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useUndoSaleMutation } from '../../hooks/markets/useSaleMutations';
import type { RecordedSale } from '../../services/sales/recordSale';

/** Returns a function that confirms a sale with Undo, and names any event whose stock it left. */
export function useAnnounceSale(): (recordedSale: RecordedSale) => void {
  const { formatAmount } = useMoneyFormatter();
  const showToast = useShowToast();
  const undoSale = useUndoSaleMutation();

  return recordedSale => {
    const eventNames = recordedSale.withdrawnEventNames.join(' and ');
    const withdrawal = eventNames && `, and taken out of the stock for ${eventNames}`;
    showToast({
      message: `Sold for ${formatAmount(recordedSale.total)}${withdrawal}`,
      action: { label: 'Undo', onPress: () => undoSale.mutate(recordedSale) },
    });
  };
}
