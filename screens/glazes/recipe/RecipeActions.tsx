import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { RecipeDetailsSheet } from '../../../components/glazes/RecipeDetailsSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { useShowSheet } from '../../../contexts/SheetContext';
import { useUpdateRecipeDetailsMutation } from '../../../hooks/glazes/useRecipeMutations';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import {
  findEditRefusal,
  toRecipeValues,
  type Recipe,
  type RecipeVersion,
} from '../../../services/glazes/getRecipe';
import { useRecipeRemoval } from './useRecipeRemoval';

interface RecipeActionsProps {
  recipe: Recipe;
  version: RecipeVersion;
}

/** The header's menu button. */
export function RecipeActions({ recipe, version }: RecipeActionsProps): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSheet = useShowSheet();
  const { toggleArchived, confirmDeletion } = useRecipeRemoval(recipe);
  const recipeId = recipe.id;
  const isMixed = recipe.kind === 'mixed';
  const editRefusal = findEditRefusal(recipe, version);

  async function editVersion(): Promise<void> {
    if (!editRefusal) {
      navigation.navigate('RecipeEditor', { mode: 'edit', recipeId, versionId: version.id });
      return;
    }
    const isConfirmed = await confirm({
      title: `Version ${version.versionNumber} can’t be edited`,
      message: getErrorMessage(editRefusal),
      confirmLabel: 'New version',
    });
    if (isConfirmed) navigation.navigate('RecipeEditor', { mode: 'newVersion', recipeId });
  }

  function showMenu(): void {
    void showSheet(() => (
      <MenuSheet
        title={recipe.name}
        items={[
          {
            label: isMixed ? `Edit version ${version.versionNumber}` : 'Edit glaze',
            detail: editRefusal && 'Locked, to keep your records true',
            icon: Pencil,
            onPress: () => void editVersion(),
          },
          isMixed && {
            label: 'Change name or cone',
            icon: Tag,
            onPress: () => void showSheet(close => <RenameSheet recipe={recipe} onSaved={close} />),
          },
          recipe.isArchived
            ? { label: 'Unarchive', icon: ArchiveRestore, onPress: toggleArchived }
            : {
                label: 'Archive',
                detail: 'It stays on its pieces and tiles',
                icon: Archive,
                onPress: toggleArchived,
              },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
    ));
  }

  return <IconButton icon={Ellipsis} label="Glaze actions" onPress={showMenu} />;
}

function RenameSheet({ recipe, onSaved }: { recipe: Recipe; onSaved: () => void }): ReactNode {
  return (
    <RecipeDetailsSheet
      title="Name and cone"
      subtitle="These apply to every version"
      submitLabel="Save"
      initialDetails={toRecipeValues(recipe, recipe.latestVersion)}
      hasBrand={false}
      mutation={useUpdateRecipeDetailsMutation(recipe.id)}
      onSaved={onSaved}
    />
  );
}
