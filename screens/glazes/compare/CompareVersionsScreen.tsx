import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/display/Banner';
import { Icon } from '../../../components/display/Icon';
import { Screen } from '../../../components/layout/Screen';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { compareRows } from '../../../domain/recipeComparison';
import { useRecipeQuery } from '../../../hooks/glazes/useRecipeQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { selectVersion, type Recipe } from '../../../services/glazes/getRecipe';
import { NotesCard } from '../NotesCard';
import { ChangeList } from './ChangeList';
import { ComparedVersionCard } from './ComparedVersionCard';

export function CompareVersionsScreen({ route }: RootScreenProps<'CompareVersions'>): ReactNode {
  const { recipeId, versionId } = route.params;
  const query = useRecipeQuery(recipeId);
  return (
    <Screen>
      <StackHeader title="Compare versions" subtitle={query.data?.name} />
      <QueryView query={query}>
        {recipe => <Comparison recipe={recipe} versionId={versionId} />}
      </QueryView>
    </Screen>
  );
}

/** Starts with `versionId` and the version before it, or the one after it if it is the first. */
function Comparison({ recipe, versionId }: { recipe: Recipe; versionId: string }): ReactNode {
  const { versions } = recipe;
  const toIndex = Math.min(
    versions.findIndex(({ id }) => id === versionId),
    versions.length - 2,
  );
  const [toId, setToId] = useState(versions[toIndex]?.id);
  const [fromId, setFromId] = useState(versions[toIndex + 1]?.id);
  const from = selectVersion(recipe, fromId);
  const to = selectVersion(recipe, toId);
  const ingredientChanges = compareRows(from.ingredients, to.ingredients);
  const additionChanges = compareRows(from.additions, to.additions);
  const isIdentical = [...ingredientChanges, ...additionChanges].every(
    ({ kind }) => kind === 'unchanged',
  );

  return (
    <ScreenBody>
      <View className="flex-row items-center gap-2">
        <ComparedVersionCard label="From" versions={versions} version={from} onChange={setFromId} />
        <Icon icon={ArrowRight} color="textMuted" />
        <ComparedVersionCard label="To" versions={versions} version={to} onChange={setToId} />
      </View>
      {isIdentical && <Banner message="These have the same materials in the same amounts." />}
      <ChangeList title="Ingredients" changes={ingredientChanges} />
      <ChangeList title="Additions" changes={additionChanges} />
      <NotesCard title={`Notes on v${from.versionNumber}`} text={from.notes} />
      {to.id !== from.id && <NotesCard title={`Notes on v${to.versionNumber}`} text={to.notes} />}
    </ScreenBody>
  );
}
