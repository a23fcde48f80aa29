import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/display/ListRow';
import { Photo } from '../../../components/display/Photo';
import { describeRecipe } from '../../../components/glazes/describeRecipe';
import { describeRating, RatingBadge } from '../../../components/glazes/RatingBadge';
import { useIsCompact } from '../../../hooks/useIsCompact';
import type { LabRecipe } from '../../../services/glazes/listRecipes';
import { joinDetails } from '../../../utils/text';

export function RecipeListRow({ recipe }: { recipe: LabRecipe }): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { id, name, tileCount, bestRating, coverFileName } = recipe;
  const subtitle = joinDetails([
    describeRecipe(recipe),
    tileCount > 0 && pluralize('tile', tileCount, true),
  ]);

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      accessibilityLabel={`${name}, ${subtitle}, ${describeRating(bestRating)}`}
      leading={
        <Photo
          fileName={coverFileName}
          silhouette="tile"
          className={isCompact ? 'h-12 w-12 rounded-xl' : 'h-16 w-16 rounded-input'}
        />
      }
      trailing={
        bestRating === null ? null : (
          <View className="-mx-2">
            <RatingBadge rating={bestRating} />
          </View>
        )
      }
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: id })}
    />
  );
}
