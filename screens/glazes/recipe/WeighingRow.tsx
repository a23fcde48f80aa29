import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { CheckMark } from '../../../components/display/CheckMark';
import { ThemedText } from '../../../components/display/ThemedText';
import type { BatchRow } from '../../../domain/recipes';
import { useRecipeFormatter } from '../../../hooks/glazes/useRecipeFormatter';

/** With less room than this, the figures move below the material. */
const MIN_MATERIAL_WIDTH = 88;

interface WeighingRowProps {
  row: BatchRow;
  isWeighed: boolean;
  onPress: () => void;
}

export function WeighingRow({ row, isWeighed, onPress }: WeighingRowProps): ReactNode {
  const { formatPercent, formatWeight } = useRecipeFormatter();
  const { fontScale } = useWindowDimensions();
  const percent = formatPercent(row.percent);
  const weight = formatWeight(row.grams);

  return (
    <Pressable
      role="checkbox"
      aria-label={`${row.material}, ${percent}, ${weight}`}
      aria-checked={isWeighed}
      onPress={onPress}
      className="min-h-[50px] flex-row items-center gap-3 border-b border-border py-2 active:opacity-60"
    >
      <CheckMark isChecked={isWeighed} tone="success" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <ThemedText
          color={isWeighed ? 'textMuted' : 'text'}
          className="grow"
          style={{ flexBasis: MIN_MATERIAL_WIDTH * fontScale }}
        >
          {row.material}
        </ThemedText>
        <View className="ml-auto flex-row items-center gap-2">
          <ThemedText variant="caption" color="textMuted" isNumeric>
            {percent}
          </ThemedText>
          <ThemedText variant="bodyStrong" className="min-w-[64px] text-right" isNumeric>
            {weight}
          </ThemedText>
        </View>
      </View>
    </Pressable>
  );
}
