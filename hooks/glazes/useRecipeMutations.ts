import type { RecipeDetails, RecipeKind, RecipeValues } from '../../domain/recipeSchemas';
import { deleteRecipe, setRecipeArchived } from '../../services/glazes/removeRecipe';
import {
  createRecipe,
  createRecipeVersion,
  updateRecipeDetails,
  updateRecipeVersion,
  type VersionReference,
} from '../../services/glazes/saveRecipe';
import { saveWeighing, type Weighing } from '../../services/glazes/weighing';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

/** What the recipe editor saves to. */
export type RecipeTarget =
  | { mode: 'create'; kind: RecipeKind }
  | { mode: 'newVersion'; recipeId: string }
  | { mode: 'edit'; recipeId: string; versionId: string };

export function useSaveGlazeMutation(
  target: RecipeTarget,
): ServiceMutation<RecipeValues, VersionReference> {
  return useServiceMutation(
    (context, values) => {
      switch (target.mode) {
        case 'create':
          return createRecipe(context, values);
        case 'newVersion':
          return createRecipeVersion(context, { ...target, values });
        case 'edit':
          return updateRecipeVersion(context, { ...target, values });
      }
    },
    { errorDisplay: 'inline' },
  );
}

export function useUpdateRecipeDetailsMutation(recipeId: string): ServiceMutation<RecipeDetails> {
  return useServiceMutation(
    (context, details) => updateRecipeDetails(context, { recipeId, details }),
    { errorDisplay: 'inline' },
  );
}

export function useSetRecipeArchivedMutation(): ServiceMutation<{
  recipeId: string;
  isArchived: boolean;
}> {
  return useServiceMutation(setRecipeArchived);
}

export function useDeleteRecipeMutation(): ServiceMutation<string> {
  return useServiceMutation(deleteRecipe);
}

export function useSaveWeighingMutation(versionId: string): ServiceMutation<Weighing> {
  return useServiceMutation((context, weighing) => saveWeighing(context, { versionId, weighing }), {
    failureMessage: 'Your ticks couldn’t be saved. They will be lost if you leave this recipe.',
  });
}

export function useCreateCommercialGlazeMutation(): ServiceMutation<
  RecipeDetails,
  VersionReference
> {
  return useServiceMutation(
    (context, details) => createRecipe(context, { ...details, kind: 'commercial' }),
    { errorDisplay: 'inline' },
  );
}
