import { deleteTile, rateTile, saveTile, type TileValues } from '../../services/glazes/saveTile';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

export function useSaveTileMutation(
  tileId: string | undefined,
): ServiceMutation<TileValues, string> {
  return useServiceMutation((context, values) => saveTile(context, { tileId, values }), {
    errorDisplay: 'inline',
  });
}

export function useRateTileMutation(tileId: string): ServiceMutation<number | null> {
  return useServiceMutation((context, rating) => rateTile(context, { tileId, rating }));
}

export function useDeleteTileMutation(): ServiceMutation<string> {
  return useServiceMutation(deleteTile);
}
