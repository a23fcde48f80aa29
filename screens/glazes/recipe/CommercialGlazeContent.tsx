import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { RowGroup } from '../../../components/display/RowGroup';
import { ValueRow } from '../../../components/display/ValueRow';
import { BottomBar } from '../../../components/layout/BottomBar';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { formatCone } from '../../../domain/cones';
import type { Recipe } from '../../../services/glazes/getRecipe';
import { VersionRecords } from './VersionRecords';

export function CommercialGlazeContent({ recipe }: { recipe: Recipe }): ReactNode {
  const navigation = useNavigation();
  const version = recipe.latestVersion;

  return (
    <>
      <ScreenBody>
        <RowGroup>
          <ValueRow label="Kind" value="Commercial glaze" />
          <ValueRow label="Brand" value={recipe.brand} placeholder="Not set" />
          <ValueRow label="Fires to" value={formatCone(recipe.coneRange)} placeholder="Not set" />
        </RowGroup>
        <VersionRecords version={version} />
      </ScreenBody>
      <BottomBar>
        <Button
          label="Edit glaze"
          icon={Pencil}
          onPress={() =>
            navigation.navigate('RecipeEditor', {
              mode: 'edit',
              recipeId: recipe.id,
              versionId: version.id,
            })
          }
        />
      </BottomBar>
    </>
  );
}
