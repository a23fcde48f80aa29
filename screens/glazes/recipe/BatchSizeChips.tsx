import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ThemedText } from '../../../components/display/ThemedText';
import { useRecipeFormatter } from '../../../hooks/glazes/useRecipeFormatter';
import { usePickValue } from '../../../hooks/usePickValue';
import { BatchSizeSheet } from './BatchSizeSheet';

const PRESET_SIZES = [
  { label: '100 g', grams: 100 },
  { label: '1 kg', grams: 1000 },
  { label: '5 kg', grams: 5000 },
];

interface BatchSizeChipsProps {
  batchGrams: number;
  onChange: (batchGrams: number) => void;
}

export function BatchSizeChips({ batchGrams, onChange }: BatchSizeChipsProps): ReactNode {
  const pickValue = usePickValue();
  const weight = useRecipeFormatter().formatWeight(batchGrams);
  const isCustom = PRESET_SIZES.every(({ grams }) => grams !== batchGrams);

  function pickBatchSize(): void {
    pickValue<number>(
      close => <BatchSizeSheet initialGrams={batchGrams} onDone={close} />,
      onChange,
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-1">
      <ThemedText variant="overline" color="textMuted" className="py-1">
        Batch
      </ThemedText>
      <View className="shrink flex-row flex-wrap gap-x-1">
        {PRESET_SIZES.map(({ label, grams }) => (
          <Chip
            key={label}
            label={label}
            isSelected={grams === batchGrams}
            onPress={() => onChange(grams)}
          />
        ))}
        <Chip
          role="button"
          label={isCustom ? weight : 'Other'}
          accessibilityLabel={isCustom ? `Other batch size, ${weight}` : 'Other batch size'}
          leadingIcon={isCustom ? Pencil : undefined}
          isSelected={isCustom}
          onPress={pickBatchSize}
        />
      </View>
    </View>
  );
}
