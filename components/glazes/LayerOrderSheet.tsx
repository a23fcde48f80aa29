import { zodResolver } from '@hookform/resolvers/zod';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useShowSheet } from '../../contexts/SheetContext';
import { useVersionsQuery } from '../../hooks/glazes/useRecipeQueries';
import { glazeLayerSchema, type GlazeLayer } from '../../services/glazes/pieceGlazes';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { Card } from '../display/Card';
import { ThemedText } from '../display/ThemedText';
import { FormTextField } from '../fields/FormTextField';
import { FormSheet } from '../sheets/FormSheet';
import { VersionSheet } from './VersionSheet';

const layersFormSchema = z.object({ layers: z.array(glazeLayerSchema) });

interface LayerOrderSheetProps {
  initialLayers: readonly GlazeLayer[];
  onDone: (layers: GlazeLayer[]) => void;
}

/** Edits the order of the layers, and the version and note of each. */
export function LayerOrderSheet({ initialLayers, onDone }: LayerOrderSheetProps): ReactNode {
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(layersFormSchema),
    defaultValues: { layers: [...initialLayers] },
  });
  const { fields, append, update, swap, remove } = useFieldArray({ control, name: 'layers' });
  const versions = useVersionsQuery().data;
  const showSheet = useShowSheet();
  const submitForm = handleSubmit(({ layers }) => onDone(layers));

  async function addLayer(): Promise<void> {
    const recipeVersionId = await showSheet<string>(close => <VersionSheet onSelect={close} />);
    if (recipeVersionId) append({ recipeVersionId, applicationNotes: '' }, { shouldFocus: false });
  }

  async function changeVersion(index: number, recipeId: string | undefined): Promise<void> {
    const layer = getValues(`layers.${index}`);
    const recipeVersionId = await showSheet<string>(close => (
      <VersionSheet recipeId={recipeId} selectedId={layer.recipeVersionId} onSelect={close} />
    ));
    if (recipeVersionId) update(index, { ...layer, recipeVersionId });
  }

  return (
    <FormSheet
      title="Glaze layers"
      subtitle="Layer 1 goes on the clay"
      isDirty={formState.isDirty}
      submitButton={{ label: 'Done', onPress: () => void submitForm() }}
    >
      {fields.map((field, index) => {
        const version = versions?.find(({ id }) => id === field.recipeVersionId);
        const label = version?.label ?? 'Choose a glaze';
        const layerNumber = index + 1;
        return (
          <Card key={field.id} className="gap-1 px-4 pb-4 pt-2">
            <View className="-mr-2 flex-row items-center">
              <ThemedText variant="heading" color="primary" className="mr-3" isNumeric>
                {layerNumber}
              </ThemedText>
              <View className="flex-1 flex-row">
                <View className="shrink">
                  <Chip
                    role="button"
                    label={label}
                    accessibilityLabel={`Layer ${layerNumber}, ${label}`}
                    trailingIcon={ChevronDown}
                    onPress={() => void changeVersion(index, version?.recipeId)}
                  />
                </View>
              </View>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  variant="plain"
                  label={`Apply ${label} earlier`}
                  onPress={() => swap(index, index - 1)}
                />
              )}
              <IconButton
                icon={X}
                variant="plain"
                label={`Remove layer ${layerNumber}`}
                onPress={() => remove(index)}
              />
            </View>
            <FormTextField
              control={control}
              name={`layers.${index}.applicationNotes`}
              label={`Note for layer ${layerNumber}`}
              isLabelHidden
              placeholder="Note, such as 2 coats, brushed"
            />
          </Card>
        );
      })}
      <Button variant="secondary" icon={Plus} label="Add a layer" onPress={() => void addLayer()} />
    </FormSheet>
  );
}
