import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/display/ThemedText';
import { TONE_STYLES } from '../../components/display/tones';
import { FIRING_OUTCOMES, type FiringOutcome } from '../../domain/firings';
import { OUTCOME_STYLES } from './outcomeStyles';

export function OutcomeTotals({ counts }: { counts: Record<FiringOutcome, number> }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      {FIRING_OUTCOMES.map(outcome => {
        const { label, tone } = OUTCOME_STYLES[outcome];
        const { fillClass, color } = TONE_STYLES[counts[outcome] === 0 ? 'neutral' : tone];
        return (
          <View
            key={outcome}
            accessible
            className={clsx('flex-1 items-center rounded-card py-3', fillClass)}
          >
            <ThemedText variant="title" color={color} isNumeric>
              {counts[outcome]}
            </ThemedText>
            <ThemedText variant="captionStrong" color={color}>
              {label}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}
