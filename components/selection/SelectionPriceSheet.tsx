import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { TextButton } from '../controls/TextButton';
import { PriceSheet } from '../sheets/PriceSheet';
import { useEditPieces } from './useEditPieces';

interface SelectionPriceSheetProps {
  pieceIds: readonly string[];
  onSaved: () => void;
}

/** Gives every piece the same price, or none. */
export function SelectionPriceSheet({ pieceIds, onSaved }: SelectionPriceSheetProps): ReactNode {
  const { saveEdit, isSaving, error } = useEditPieces(pieceIds, 'inline');
  const savePrice = (value: number | null): void => saveEdit({ field: 'price', value }, onSaved);

  return (
    <PriceSheet
      title="Price"
      subtitle={pluralize('piece', pieceIds.length, true)}
      fieldLabel="Price of each"
      initialPrice={null}
      submitLabel="Set price"
      isBusy={isSaving}
      error={error}
      onSubmit={savePrice}
    >
      <TextButton label="Remove the price" onPress={() => savePrice(null)} />
    </PriceSheet>
  );
}
