import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { QueryView } from '../../components/states/QueryView';
import { useShowSheet } from '../../contexts/SheetContext';
import type { RecipeKind } from '../../domain/recipeSchemas';
import { useLabRecipesQuery } from '../../hooks/glazes/useRecipeQueries';
import type { LabRecipe } from '../../services/glazes/listRecipes';
import { joinDetails } from '../../utils/text';
import { RecipeList } from './lab/RecipeList';
import { TileBrowser } from './tiles/TileBrowser';

const LAB_TABS = [
  { value: 'recipes', label: 'Recipes' },
  { value: 'tiles', label: 'Test tiles' },
] as const;

function describeLab(recipes: readonly LabRecipe[] = []): string {
  if (recipes.length === 0) return 'Recipes and tests';
  const glazeCount = recipes.filter(recipe => !recipe.isArchived).length;
  const tileCount = recipes.reduce((sum, recipe) => sum + recipe.tileCount, 0);
  return joinDetails([pluralize('glaze', glazeCount, true), pluralize('tile', tileCount, true)]);
}

export function GlazeLabScreen(): ReactNode {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const query = useLabRecipesQuery();
  const [tab, setTab] = useState<(typeof LAB_TABS)[number]['value']>('recipes');

  function addRecipe(kind: RecipeKind): void {
    setTab('recipes');
    navigation.navigate('RecipeEditor', { mode: 'create', kind });
  }

  function addTile(): void {
    setTab('tiles');
    navigation.navigate('TileEditor');
  }

  function showAddMenu(): void {
    void showSheet(() => (
      <MenuSheet
        title="Add to the Glaze Lab"
        items={[
          {
            label: 'New recipe',
            detail: 'Type it in or paste it',
            icon: FlaskConical,
            onPress: () => addRecipe('mixed'),
          },
          {
            label: 'New commercial glaze',
            detail: 'One you buy ready mixed',
            icon: PaintBucket,
            onPress: () => addRecipe('commercial'),
          },
          {
            label: 'New test tile',
            detail: 'Rate it once it’s fired',
            icon: LayoutGrid,
            onPress: addTile,
          },
        ]}
      />
    ));
  }

  return (
    <Screen>
      <TabHeader eyebrow={describeLab(query.data)} title="Glaze Lab">
        <IconButton
          icon={Plus}
          label="Add to the Glaze Lab"
          variant="primary"
          onPress={showAddMenu}
        />
      </TabHeader>
      <View className="px-5 pb-3">
        <SegmentedControl options={LAB_TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'tiles' ? (
        <TileBrowser />
      ) : (
        <QueryView query={query}>
          {recipes => <RecipeList recipes={recipes} onAdd={addRecipe} />}
        </QueryView>
      )}
    </Screen>
  );
}
