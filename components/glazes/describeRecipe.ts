import { formatCone } from '../../domain/cones';
import type { RecipeSummary } from '../../services/glazes/listRecipes';
import { joinDetails } from '../../utils/text';

/** `Cone 10 · v3`, or `Amaco · Cone 6` for a commercial glaze. */
export function describeRecipe(recipe: RecipeSummary): string {
  const isMixed = recipe.kind === 'mixed';
  return joinDetails([
    !isMixed && (recipe.brand ?? 'Commercial'),
    formatCone(recipe.coneRange),
    isMixed && `v${recipe.latestVersionNumber}`,
  ]);
}
