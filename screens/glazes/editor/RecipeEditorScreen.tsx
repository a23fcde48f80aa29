import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import type { RecipeTarget } from '../../../hooks/glazes/useRecipeMutations';
import { useRecipeQuery } from '../../../hooks/glazes/useRecipeQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { toRecipeValues } from '../../../services/glazes/getRecipe';
import { EMPTY_RECIPE, type VersionReference } from '../../../services/glazes/saveRecipe';
import { RecipeForm } from './RecipeForm';

/** Creates a recipe, edits its latest version, or makes a new version from a copy of that one. */
export function RecipeEditorScreen({
  route,
  navigation,
}: RootScreenProps<'RecipeEditor'>): ReactNode {
  const target = route.params;
  if (target.mode !== 'create') {
    return (
      <VersionEditor target={target} onSaved={saved => navigation.popTo('RecipeDetail', saved)} />
    );
  }

  const isMixed = target.kind === 'mixed';
  return (
    <Screen>
      <StackHeader exit="close" title={isMixed ? 'New recipe' : 'New commercial glaze'} />
      <RecipeForm
        target={target}
        initialValues={{ ...EMPTY_RECIPE, kind: target.kind }}
        submitLabel={isMixed ? 'Save recipe' : 'Save glaze'}
        onSaved={saved => navigation.replace('RecipeDetail', saved)}
      />
    </Screen>
  );
}

interface VersionEditorProps {
  target: Exclude<RecipeTarget, { mode: 'create' }>;
  onSaved: (saved: VersionReference) => void;
}

function VersionEditor({ target, onSaved }: VersionEditorProps): ReactNode {
  const query = useRecipeQuery(target.recipeId);
  const isNewVersion = target.mode === 'newVersion';
  const versionNumber = query.data?.kind === 'mixed' && query.data.latestVersion.versionNumber;

  return (
    <Screen>
      <StackHeader
        exit="close"
        title={isNewVersion ? 'New version' : 'Edit glaze'}
        subtitle={
          versionNumber
            ? `${isNewVersion ? 'A copy of version' : 'Version'} ${versionNumber}`
            : undefined
        }
      />
      <QueryView query={query} keepsDataOnError>
        {recipe => (
          <RecipeForm
            target={target}
            initialValues={toRecipeValues(recipe, recipe.latestVersion)}
            submitLabel={isNewVersion ? 'Save new version' : 'Save changes'}
            onSaved={onSaved}
          />
        )}
      </QueryView>
    </Screen>
  );
}
