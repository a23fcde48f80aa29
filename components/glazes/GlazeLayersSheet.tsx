import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useShowSheet } from '../../contexts/SheetContext';
import { useGlazeLayersLabel } from '../../hooks/glazes/useGlazeLayersLabel';
import { useGlazeChoicesQuery } from '../../hooks/glazes/useRecipeQueries';
import type { GlazeLayer } from '../../services/glazes/pieceGlazes';
import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { OptionListSheet } from '../sheets/OptionListSheet';
import { createRecipeOption } from './createRecipeOption';
import { LayerOrderSheet } from './LayerOrderSheet';
import { NO_GLAZES_MESSAGE, useAddCommercialGlaze } from './useAddCommercialGlaze';

interface GlazeLayersSheetProps {
  initialLayers: readonly GlazeLayer[];
  onDone: (layers: GlazeLayer[]) => void;
}

/** Each ticked recipe adds its latest version as the top layer. A second sheet refines the layers. */
export function GlazeLayersSheet({ initialLayers, onDone }: GlazeLayersSheetProps): ReactNode {
  const [layers, setLayers] = useState(initialLayers);
  const { data: choices, error, refetch } = useGlazeChoicesQuery();
  const layersLabel = useGlazeLayersLabel(layers);
  const showSheet = useShowSheet();
  const addCommercialGlaze = useAddCommercialGlaze(addLayer);

  function findRecipeId(layer: GlazeLayer): string | undefined {
    return choices?.versions.find(version => version.id === layer.recipeVersionId)?.recipeId;
  }

  function addLayer(recipeVersionId: string): void {
    setLayers(current => [...current, { recipeVersionId, applicationNotes: '' }]);
  }

  function toggleRecipe(recipeId: string): void {
    const otherLayers = layers.filter(layer => findRecipeId(layer) !== recipeId);
    const recipe = choices?.recipes.find(({ id }) => id === recipeId);
    if (otherLayers.length < layers.length) setLayers(otherLayers);
    else if (recipe) addLayer(recipe.latestVersionId);
  }

  async function refineLayers(): Promise<void> {
    const refinedLayers = await showSheet<GlazeLayer[]>(close => (
      <LayerOrderSheet initialLayers={layers} onDone={close} />
    ));
    if (refinedLayers) onDone(refinedLayers);
  }

  const initialRecipeIds = initialLayers.map(findRecipeId);
  const options = choices?.recipes
    .filter(recipe => !recipe.isArchived || initialRecipeIds.includes(recipe.id))
    .map(createRecipeOption);

  return (
    <OptionListSheet
      title="Glazes"
      subtitle="Tick them in the order they go on"
      role="checkbox"
      options={{ data: options, error, refetch }}
      emptyMessage={NO_GLAZES_MESSAGE}
      selectedValues={layers.map(findRecipeId)}
      isDirty={layers !== initialLayers}
      onPressOption={toggleRecipe}
      onCreate={addCommercialGlaze}
      footer={
        <>
          {layersLabel !== undefined && (
            <ListRow
              title={layersLabel}
              subtitle="Order, versions and notes"
              leading={<IconTile icon={Layers} />}
              onPress={() => void refineLayers()}
            />
          )}
          <Button label="Done" onPress={() => onDone([...layers])} />
        </>
      }
    />
  );
}
