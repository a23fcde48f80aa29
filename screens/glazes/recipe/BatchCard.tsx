import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../../components/controls/TextButton';
import { Card } from '../../../components/display/Card';
import { Divider } from '../../../components/display/Divider';
import { ThemedText } from '../../../components/display/ThemedText';
import { QueryView } from '../../../components/states/QueryView';
import { calculateBatch, type BatchRow } from '../../../domain/recipes';
import { useRecipeFormatter } from '../../../hooks/glazes/useRecipeFormatter';
import { useSaveWeighingMutation } from '../../../hooks/glazes/useRecipeMutations';
import { useWeighingQuery } from '../../../hooks/glazes/useRecipeQueries';
import type { RecipeVersion } from '../../../services/glazes/getRecipe';
import type { Weighing } from '../../../services/glazes/weighing';
import { BatchSizeChips } from './BatchSizeChips';
import { WeighingRow } from './WeighingRow';

/** The rows of a version, as a checklist of weights for the chosen batch size. */
export function BatchCard({ version }: { version: RecipeVersion }): ReactNode {
  return (
    <QueryView query={useWeighingQuery(version.id)} keepsDataOnError>
      {weighing => <WeighingChecklist version={version} initialWeighing={weighing} />}
    </QueryView>
  );
}

interface WeighingChecklistProps {
  version: RecipeVersion;
  initialWeighing: Weighing;
}

function WeighingChecklist({ version, initialWeighing }: WeighingChecklistProps): ReactNode {
  // Local state, so that a quick second tick builds on the first before it is stored.
  const [weighing, setWeighing] = useState(initialWeighing);
  const saveWeighing = useSaveWeighingMutation(version.id);
  const { formatWeight } = useRecipeFormatter();
  const { ingredients, additions } = calculateBatch(version, weighing.batchGrams);
  const rows = [...ingredients, ...additions];
  const weighedKeys = rows.map(row => row.key).filter(key => weighing.weighedRowKeys.includes(key));
  const totalGrams = rows.reduce((sum, row) => sum + row.grams, 0);

  function updateWeighing(changes: Partial<Weighing>): void {
    const nextWeighing = { ...weighing, ...changes };
    setWeighing(nextWeighing);
    saveWeighing.mutate(nextWeighing);
  }

  function renderRow(row: BatchRow): ReactNode {
    const isWeighed = weighedKeys.includes(row.key);
    const otherKeys = weighedKeys.filter(key => key !== row.key);
    return (
      <WeighingRow
        key={row.key}
        row={row}
        isWeighed={isWeighed}
        onPress={() =>
          updateWeighing({ weighedRowKeys: isWeighed ? otherKeys : [...otherKeys, row.key] })
        }
      />
    );
  }

  return (
    <Card className="px-4 pb-1 pt-2">
      <BatchSizeChips
        batchGrams={weighing.batchGrams}
        onChange={batchGrams => updateWeighing({ batchGrams })}
      />
      <Divider />
      {ingredients.map(renderRow)}
      {additions.length > 0 && (
        <ThemedText variant="overline" color="textMuted" className="pt-3">
          Additions
        </ThemedText>
      )}
      {additions.map(renderRow)}
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        {weighedKeys.length === 0 ? (
          <ThemedText variant="caption" color="textMuted">
            Tick as you weigh
          </ThemedText>
        ) : (
          <TextButton label="Clear ticks" onPress={() => updateWeighing({ weighedRowKeys: [] })} />
        )}
        <ThemedText variant="caption" color="textMuted" isNumeric>
          {formatWeight(totalGrams)} in all
        </ThemedText>
      </View>
    </Card>
  );
}
