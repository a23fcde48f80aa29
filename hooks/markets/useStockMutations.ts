import {
  addStock,
  markStockBroken,
  removeStock,
  returnStock,
  setStockPacked,
  setStockPrice,
  type StockAddition,
  type StockSelection,
} from '../../services/markets/stockChanges';
import { listAvailablePieceIds } from '../../services/markets/stockQueries';
import type { PieceFilter } from '../../services/pieces/pieceFilter';
import type { StageMove } from '../../services/stages/stageMoves';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

export function useAddStockMutation(): ServiceMutation<StockAddition> {
  return useServiceMutation(addStock);
}

export function useListAvailableIdsMutation(): ServiceMutation<PieceFilter, string[]> {
  return useServiceMutation(({ database }, filter) => listAvailablePieceIds(database, filter), {
    failureMessage: 'The pieces couldn’t be selected. Try again.',
  });
}

export function useRemoveStockMutation(): ServiceMutation<StockSelection, StockAddition> {
  return useServiceMutation(removeStock);
}

export function useSetPackedMutation(): ServiceMutation<StockSelection & { isPacked: boolean }> {
  return useServiceMutation(setStockPacked);
}

export function useSetPriceMutation(): ServiceMutation<StockSelection & { priceText: string }> {
  return useServiceMutation(setStockPrice, { errorDisplay: 'inline' });
}

export function useReturnStockMutation(): ServiceMutation<
  StockSelection & { locationId?: string }
> {
  return useServiceMutation(returnStock);
}

export function useMarkBrokenMutation(): ServiceMutation<StockSelection, StageMove> {
  return useServiceMutation(markStockBroken);
}
