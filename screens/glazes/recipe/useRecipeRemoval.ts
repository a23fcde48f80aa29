import { useNavigation } from '@react-navigation/native';
import { useAskChoice, useConfirm } from '../../../contexts/ConfirmationContext';
import { useShowToast } from '../../../contexts/ToastContext';
import {
  useDeleteRecipeMutation,
  useSetRecipeArchivedMutation,
} from '../../../hooks/glazes/useRecipeMutations';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import { findDeleteRefusal, type Recipe } from '../../../services/glazes/getRecipe';

interface RecipeRemoval {
  toggleArchived: () => void;
  /** Deletes the recipe and leaves its screen, or offers to archive a recipe that is in use. */
  confirmDeletion: () => Promise<void>;
}

export function useRecipeRemoval(recipe: Recipe): RecipeRemoval {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const askChoice = useAskChoice();
  const showToast = useShowToast();
  const setArchived = useSetRecipeArchivedMutation();
  const deleteRecipe = useDeleteRecipeMutation();

  function toggleArchived(): void {
    const isArchived = !recipe.isArchived;
    const message = isArchived ? 'Moved to Archived in the Glaze Lab' : 'Back in your glaze lists';
    setArchived.mutate(
      { recipeId: recipe.id, isArchived },
      { onSuccess: () => showToast({ message }) },
    );
  }

  async function offerArchive(refusal: Error): Promise<void> {
    const choice = await askChoice({
      title: `${recipe.name} can’t be deleted`,
      message: getErrorMessage(refusal),
      choices: recipe.isArchived ? [] : [{ value: 'archive', label: 'Archive' }],
      cancelLabel: recipe.isArchived ? 'OK' : 'Cancel',
    });
    if (choice === 'archive') toggleArchived();
  }

  async function confirmDeletion(): Promise<void> {
    const refusal = findDeleteRefusal(recipe);
    if (refusal) return offerArchive(refusal);

    const versionCount = recipe.versions.length;
    const isConfirmed = await confirm({
      title: `Delete ${recipe.name}?`,
      message: `${versionCount > 1 ? `All ${versionCount} versions go with it. ` : ''}This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteRecipe.mutate(recipe.id, { onSuccess: () => navigation.goBack() });
  }

  return { toggleArchived, confirmDeletion };
}
