import type { ReactNode } from 'react';
import { formatCone } from '../../domain/cones';
import { useGlazeChoicesQuery } from '../../hooks/glazes/useRecipeQueries';
import type { RecipeSummary } from '../../services/glazes/listRecipes';
import { joinDetails } from '../../utils/text';
import type { PickerOption } from '../sheets/OptionListSheet';
import { PickerSheet } from '../sheets/PickerSheet';
import { createRecipeOption } from './createRecipeOption';
import { NO_GLAZES_MESSAGE, useAddCommercialGlaze } from './useAddCommercialGlaze';

interface VersionSheetProps {
  selectedId?: string;
  /** Offers only the versions of this recipe, even if it is archived. */
  recipeId?: string;
  onSelect: (versionId: string) => void;
}

/** Picks one version of a recipe. */
export function VersionSheet({ selectedId, recipeId, onSelect }: VersionSheetProps): ReactNode {
  const { data: choices, error, refetch } = useGlazeChoicesQuery();
  const addCommercialGlaze = useAddCommercialGlaze(onSelect);
  const isAnyRecipe = recipeId === undefined;

  function createVersionOptions(recipe: RecipeSummary): PickerOption<string>[] {
    const { leading } = createRecipeOption(recipe);
    return (choices?.versions ?? [])
      .filter(version => version.recipeId === recipe.id)
      .map(({ id, label }) => ({
        leading,
        value: id,
        label,
        detail:
          id === recipe.latestVersionId
            ? joinDetails([recipe.brand, formatCone(recipe.coneRange)])
            : 'Earlier version',
      }));
  }

  const options = choices?.recipes
    .filter(recipe => (isAnyRecipe ? !recipe.isArchived : recipe.id === recipeId))
    .flatMap(createVersionOptions);

  return (
    <PickerSheet
      title={isAnyRecipe ? 'Glaze' : 'Version'}
      options={{ data: options, error, refetch }}
      emptyMessage={NO_GLAZES_MESSAGE}
      selectedValue={selectedId}
      onSelect={onSelect}
      onCreate={isAnyRecipe ? addCommercialGlaze : undefined}
    />
  );
}
