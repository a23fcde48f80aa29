import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CatalogSheet } from '../../../components/catalog/CatalogSheet';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { FilterChip } from '../../../components/controls/FilterChip';
import { RecipeSheet } from '../../../components/glazes/RecipeSheet';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { useCatalogName } from '../../../hooks/catalog/useCatalogQuery';
import { useRecipeName } from '../../../hooks/glazes/useRecipeName';
import { useTilesQuery } from '../../../hooks/glazes/useTileQueries';
import { usePickValue } from '../../../hooks/usePickValue';
import type { VersionReference } from '../../../services/glazes/saveRecipe';
import type { TileFilter } from '../../../services/glazes/tileQueries';
import { TileGrid } from './TileGrid';

const HIGH_RATING = 4;

interface TileBrowserProps {
  /** Shows the tiles of all versions of this recipe. A tile added here is of this version. */
  scope?: VersionReference;
}

/** Filter chips above a grid of test tiles. */
export function TileBrowser({ scope }: TileBrowserProps): ReactNode {
  const navigation = useNavigation();
  const pickValue = usePickValue();
  const [filter, setFilter] = useState<TileFilter>({});
  const query = useTilesQuery({ ...filter, recipeId: scope?.recipeId ?? filter.recipeId });
  const recipeName = useRecipeName(filter.recipeId);
  const clayBodyName = useCatalogName('clayBodies', filter.clayBodyId);
  const isFiltered = Object.values(filter).some(value => value !== undefined);

  const emptyState = isFiltered ? (
    <EmptyView
      title="No tiles match"
      message="None of your test tiles fits these filters."
      action={{ label: 'Clear filters', variant: 'secondary', onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyView
      illustration="tiles"
      title="No test tiles yet"
      message="Note a tile when you dip it, and rate it when it comes out of the kiln."
      action={{
        label: 'Add a test tile',
        icon: Plus,
        onPress: () => navigation.navigate('TileEditor', { versionId: scope?.versionId }),
      }}
    />
  );

  return (
    <>
      {(isFiltered || query.data?.length !== 0) && (
        <View className="px-5 pb-2">
          <ChipRow>
            <Chip
              role="checkbox"
              label={`${HIGH_RATING} or higher`}
              leadingIcon={Star}
              isSelected={filter.minRating !== undefined}
              onPress={() =>
                setFilter({ ...filter, minRating: filter.minRating ? undefined : HIGH_RATING })
              }
            />
            {!scope && (
              <FilterChip
                label="Glaze"
                valueLabel={filter.recipeId && (recipeName ?? 'Glaze')}
                onOpen={() =>
                  pickValue<string>(
                    close => <RecipeSheet onSelect={close} />,
                    recipeId => setFilter({ ...filter, recipeId }),
                  )
                }
                onClear={() => setFilter({ ...filter, recipeId: undefined })}
              />
            )}
            <FilterChip
              label="Clay"
              valueLabel={filter.clayBodyId && (clayBodyName ?? 'Clay')}
              onOpen={() =>
                pickValue<string>(
                  close => <CatalogSheet kind="clayBodies" canCreate={false} onSelect={close} />,
                  clayBodyId => setFilter({ ...filter, clayBodyId }),
                )
              }
              onClear={() => setFilter({ ...filter, clayBodyId: undefined })}
            />
          </ChipRow>
        </View>
      )}
      <QueryView query={query} skeleton="grid">
        {tiles => (
          <TileGrid tiles={tiles} emptyState={emptyState} onEndReached={query.loadNextPage} />
        )}
      </QueryView>
    </>
  );
}
