import { getPieceDetail, type PieceDetail } from '../../services/pieces/getPieceDetail';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

export function usePieceDetailQuery(pieceId: string): QueryState<PieceDetail> {
  return useServiceQuery(['pieceDetail', pieceId], context => getPieceDetail(context, pieceId));
}
