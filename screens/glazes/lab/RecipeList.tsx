import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { GroupedList } from '../../../components/display/GroupedList';
import { SearchField } from '../../../components/fields/SearchField';
import { describeRecipe } from '../../../components/glazes/describeRecipe';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { EmptyView } from '../../../components/states/EmptyView';
import type { RecipeKind } from '../../../domain/recipeSchemas';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { LabRecipe } from '../../../services/glazes/listRecipes';
import { matchesSearch } from '../../../utils/text';
import { RecipeListRow } from './RecipeListRow';

interface RecipeCategory {
  label: string;
  includes: (recipe: LabRecipe) => boolean;
  emptyTitle: string;
  emptyMessage: string;
  /** The kind that the empty state offers to add. */
  kind?: RecipeKind;
}

const ALL_RECIPES: RecipeCategory = {
  label: 'All',
  includes: recipe => !recipe.isArchived,
  emptyTitle: 'All your glazes are archived',
  emptyMessage: 'Tap Archived to see them.',
};

const CATEGORIES: RecipeCategory[] = [
  ALL_RECIPES,
  {
    label: 'Mixed',
    includes: recipe => !recipe.isArchived && recipe.kind === 'mixed',
    emptyTitle: 'No mixed glazes',
    emptyMessage: 'Write down a glaze you mix yourself.',
    kind: 'mixed',
  },
  {
    label: 'Commercial',
    includes: recipe => !recipe.isArchived && recipe.kind === 'commercial',
    emptyTitle: 'No commercial glazes',
    emptyMessage: 'Keep track of the glazes you buy ready mixed.',
    kind: 'commercial',
  },
  {
    label: 'Archived',
    includes: recipe => recipe.isArchived === 1,
    emptyTitle: 'Nothing archived',
    emptyMessage: 'Archive a glaze you no longer use, and it’s kept here.',
  },
];

interface RecipeListProps {
  recipes: readonly LabRecipe[];
  onAdd: (kind: RecipeKind) => void;
}

export function RecipeList({ recipes, onAdd }: RecipeListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(ALL_RECIPES);
  const paddingBottom = useBottomInset();

  if (recipes.length === 0) {
    return (
      <ScreenBody>
        <EmptyView
          illustration="glazeJars"
          title="No glazes yet"
          message="Keep each recipe with its versions, batch weights and test tiles."
          action={{ label: 'Add a recipe', icon: Plus, onPress: () => onAdd('mixed') }}
        />
      </ScreenBody>
    );
  }

  function clearFilters(): void {
    setSearchText('');
    setCategory(ALL_RECIPES);
  }

  const { kind } = category;
  const addAction = kind && { label: 'Add a glaze', icon: Plus, onPress: () => onAdd(kind) };
  const matches = recipes
    .filter(category.includes)
    .filter(recipe =>
      matchesSearch(`${recipe.name} ${describeRecipe(recipe)} ${recipe.materialNames}`, searchText),
    );

  return (
    <>
      <View className="gap-2 px-5 pb-2">
        <SearchField
          placeholder="Search name or material"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow>
          {CATEGORIES.map(option => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipRow>
      </View>
      <GroupedList
        items={matches}
        paddingBottom={paddingBottom}
        emptyState={
          searchText.trim() === '' ? (
            <EmptyView
              title={category.emptyTitle}
              message={category.emptyMessage}
              action={addAction}
            />
          ) : (
            <EmptyView
              title="No glazes match"
              message="Try another name, brand, cone or material."
              action={{ label: 'Show all glazes', variant: 'secondary', onPress: clearFilters }}
            />
          )
        }
        renderRow={recipe => <RecipeListRow recipe={recipe} />}
      />
    </>
  );
}
