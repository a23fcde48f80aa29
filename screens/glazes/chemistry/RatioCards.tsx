import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/display/Card';
import { ThemedText } from '../../../components/display/ThemedText';
import { calculateRatios } from '../../../domain/glazeChemistry';
import type { OxideAmounts } from '../../../domain/materials/oxides';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useFormatFixed } from './useFormatFixed';

export function RatioCards({ molesByOxide }: { molesByOxide: OxideAmounts }): ReactNode {
  const formatFixed = useFormatFixed();
  const { silicaToAlumina, alkaliMoles, divalentMoles } = calculateRatios(molesByOxide);

  return (
    <View className="flex-row flex-wrap gap-3">
      <RatioCard
        formula="SiO₂ : Al₂O₃"
        value={silicaToAlumina === null ? 'No alumina' : `${formatFixed(silicaToAlumina, 1)} : 1`}
        name="Silica to alumina"
      />
      <RatioCard
        formula="R₂O : RO"
        value={`${formatFixed(alkaliMoles, 2)} : ${formatFixed(divalentMoles, 2)}`}
        name="Flux ratio"
      />
    </View>
  );
}

interface RatioCardProps {
  formula: string;
  value: string;
  name: string;
}

function RatioCard({ formula, value, name }: RatioCardProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${name}, ${value}`}
      className={clsx('grow gap-0.5', isCompact ? 'p-3' : 'p-4')}
    >
      <ThemedText variant="captionStrong" color="primary">
        {formula}
      </ThemedText>
      <ThemedText variant={isCompact ? 'heading' : 'title'} isNumeric>
        {value}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted">
        {name}
      </ThemedText>
    </Card>
  );
}
