import type { GlazeLayer } from '../../services/glazes/pieceGlazes';
import { LAYER_SEPARATOR } from '../../services/glazes/versionColumns';
import { useVersionsQuery } from './useRecipeQueries';

/** `Tenmoku v3 + Shino v1`, or undefined if there are no layers or the names are still loading. */
export function useGlazeLayersLabel(
  layers: readonly Pick<GlazeLayer, 'recipeVersionId'>[],
): string | undefined {
  const versions = useVersionsQuery().data;
  if (!versions || layers.length === 0) return undefined;
  return layers
    .map(layer => versions.find(({ id }) => id === layer.recipeVersionId)?.label ?? 'Deleted glaze')
    .join(LAYER_SEPARATOR);
}
