import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { BottomBar } from '../../../components/layout/BottomBar';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { findEditRefusal } from '../../../services/glazes/getRecipe';
import { ChemistryPanel } from '../chemistry/ChemistryPanel';
import { TileBrowser } from '../tiles/TileBrowser';
import { BatchCard } from './BatchCard';
import { VersionChips, type VersionSelectionProps } from './VersionChips';
import { VersionHistory } from './VersionHistory';
import { VersionRecords } from './VersionRecords';

const RECIPE_TABS = [
  { value: 'recipe', label: 'Recipe' },
  { value: 'chemistry', label: 'Chemistry' },
  { value: 'tiles', label: 'Tiles' },
] as const;

export function MixedRecipeContent(props: VersionSelectionProps): ReactNode {
  const { recipe, version } = props;
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof RECIPE_TABS)[number]['value']>('recipe');
  const reference = { recipeId: recipe.id, versionId: version.id };

  return (
    <>
      <View className="gap-2 px-5 pb-2">
        <VersionChips {...props} />
        <SegmentedControl options={RECIPE_TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'recipe' && (
        <ScreenBody key={version.id}>
          <BatchCard version={version} />
          <VersionRecords version={version} />
          <VersionHistory {...props} />
        </ScreenBody>
      )}
      {tab === 'chemistry' && (
        <ScreenBody>
          <ChemistryPanel versions={recipe.versions} selectedVersionId={version.id} />
        </ScreenBody>
      )}
      {tab === 'tiles' && <TileBrowser scope={reference} />}
      <BottomBar>
        {tab === 'tiles' ? (
          <Button
            label={`Add a tile of v${version.versionNumber}`}
            icon={Plus}
            onPress={() => navigation.navigate('TileEditor', { versionId: version.id })}
          />
        ) : (
          <View className="flex-row flex-wrap gap-2.5">
            {!findEditRefusal(recipe, version) && (
              <Button
                label="Edit"
                icon={Pencil}
                variant="secondary"
                className="grow"
                onPress={() => navigation.navigate('RecipeEditor', { mode: 'edit', ...reference })}
              />
            )}
            <Button
              label="New version"
              icon={CopyPlus}
              className="grow"
              onPress={() =>
                navigation.navigate('RecipeEditor', { mode: 'newVersion', recipeId: recipe.id })
              }
            />
          </View>
        )}
      </BottomBar>
    </>
  );
}
