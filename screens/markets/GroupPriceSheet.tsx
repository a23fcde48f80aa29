import type { ReactNode } from 'react';
import { PriceSheet, type PriceSheetProps } from '../../components/sheets/PriceSheet';
import type { PieceGroup } from '../../services/pieces/pieceGroups';

interface GroupPriceSheetProps extends Pick<
  PriceSheetProps,
  'submitLabel' | 'isBusy' | 'error' | 'onSubmit'
> {
  group: PieceGroup;
}

/** Asks for the price of a piece, or of each piece of a batch. */
export function GroupPriceSheet({ group, ...props }: GroupPriceSheetProps): ReactNode {
  return (
    <PriceSheet
      {...props}
      title={group.name}
      subtitle={group.price === null ? 'No price yet' : undefined}
      fieldLabel={group.pieceIds.length > 1 ? 'Price each' : 'Price'}
      initialPrice={group.price}
    />
  );
}
