import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ThemedText } from '../../components/display/ThemedText';
import { useThemeColors } from '../../theme/useThemeColors';

interface StepProgressProps<Step extends string> {
  /** Every step, in order. */
  stepLabels: Record<Step, string>;
  progress: { step: Step; fraction?: number };
}

/** One bar for a task of several steps. The spinner shows life in a step that reports nothing. */
export function StepProgress<Step extends string>({
  stepLabels,
  progress: { step, fraction = 0 },
}: StepProgressProps<Step>): ReactNode {
  const colors = useThemeColors();
  const steps = Object.keys(stepLabels);
  const percent = Math.round(((steps.indexOf(step) + fraction) / steps.length) * 100);

  return (
    <View
      role="progressbar"
      accessible
      aria-label={stepLabels[step]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2.5"
    >
      <View className="flex-row items-center gap-2.5">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <ThemedText variant="bodyStrong" className="flex-1">
          {stepLabels[step]}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted" isNumeric>
          {percent}%
        </ThemedText>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 min-w-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
