import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { formatCone } from '../../../domain/cones';
import { useRecipeQuery } from '../../../hooks/glazes/useRecipeQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { selectVersion, type Recipe } from '../../../services/glazes/getRecipe';
import { joinDetails } from '../../../utils/text';
import { CommercialGlazeContent } from './CommercialGlazeContent';
import { describeUsage } from './describeUsage';
import { MixedRecipeContent } from './MixedRecipeContent';
import { RecipeActions } from './RecipeActions';

function summarizeRecipe({ coneRange, usage, isArchived }: Recipe): string {
  return joinDetails([isArchived === 1 && 'Archived', formatCone(coneRange), describeUsage(usage)]);
}

export function RecipeDetailScreen({
  route,
  navigation,
}: RootScreenProps<'RecipeDetail'>): ReactNode {
  const { recipeId, versionId } = route.params;
  const query = useRecipeQuery(recipeId);
  const recipe = query.error ? undefined : query.data;

  return (
    <Screen>
      <StackHeader title={recipe?.name ?? 'Glaze'} subtitle={recipe && summarizeRecipe(recipe)}>
        {recipe && <RecipeActions recipe={recipe} version={selectVersion(recipe, versionId)} />}
      </StackHeader>
      <QueryView query={query}>
        {data =>
          data.kind === 'commercial' ? (
            <CommercialGlazeContent recipe={data} />
          ) : (
            <MixedRecipeContent
              recipe={data}
              version={selectVersion(data, versionId)}
              onSelectVersion={id => navigation.setParams({ versionId: id })}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
