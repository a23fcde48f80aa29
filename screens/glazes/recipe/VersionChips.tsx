import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { TextButton } from '../../../components/controls/TextButton';
import {
  findEditRefusal,
  type Recipe,
  type RecipeVersion,
} from '../../../services/glazes/getRecipe';
import { joinDetails } from '../../../utils/text';

export interface VersionSelectionProps {
  recipe: Recipe;
  /** The selected version. */
  version: RecipeVersion;
  onSelectVersion: (versionId: string) => void;
}

export function VersionChips({
  recipe,
  version,
  onSelectVersion,
}: VersionSelectionProps): ReactNode {
  const navigation = useNavigation();
  const isLocked = findEditRefusal(recipe, version) !== undefined;

  return (
    <View className="flex-row items-center gap-7">
      <View className="flex-1">
        <ChipRow>
          {recipe.versions.map(({ id, versionNumber }) => {
            const label = joinDetails([
              `v${versionNumber}`,
              id === recipe.latestVersion.id && 'latest',
            ]);
            const hasLock = isLocked && id === version.id;
            return (
              <Chip
                key={id}
                label={label}
                accessibilityLabel={hasLock ? `${label}, locked` : label}
                leadingIcon={hasLock ? Lock : undefined}
                isSelected={id === version.id}
                onPress={() => onSelectVersion(id)}
              />
            );
          })}
        </ChipRow>
      </View>
      {recipe.versions.length > 1 && (
        <TextButton
          label="Compare"
          onPress={() =>
            navigation.navigate('CompareVersions', { recipeId: recipe.id, versionId: version.id })
          }
        />
      )}
    </View>
  );
}
