import { deletePieces } from '../../services/pieces/deletePieces';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

export function useDeletePieceMutation(): ServiceMutation<string> {
  return useServiceMutation((context, pieceId) => deletePieces(context, [pieceId]), {
    failureMessage: 'The piece couldn’t be deleted. Try again.',
  });
}
