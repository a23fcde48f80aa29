import clsx from 'clsx';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../../components/controls/TextButton';
import { ColorDot } from '../../../components/display/ColorDot';
import { ThemedText } from '../../../components/display/ThemedText';
import { useStage, useStages } from '../../../contexts/StudioSetupContext';
import { useToday } from '../../../contexts/TodayContext';
import type { PieceDetail } from '../../../services/pieces/getPieceDetail';
import { countDaysSince } from '../../../utils/localDate';

interface StageProgressProps {
  piece: PieceDetail;
  /** Undefined if the stage cannot change. */
  onChangeStage: (() => void) | undefined;
}

/** A segment for each stage on the way to a sale. A failed piece fills none. */
export function StageProgress({ piece, onChangeStage }: StageProgressProps): ReactNode {
  const steps = useStages().filter(({ kind }) => kind !== 'failed');
  const stage = useStage(piece.stageId);
  const dayCount = countDaysSince(piece.stageChangedAt, useToday());
  if (!stage) return null;

  const stepIndex = steps.indexOf(stage);
  return (
    <View className="-mb-3">
      <View aria-hidden className="flex-row gap-1">
        {steps.map((step, index) => (
          <View
            key={step.id}
            className={clsx(
              'h-[5px] flex-1 rounded-full',
              index <= stepIndex ? 'bg-primary' : 'bg-border',
            )}
          />
        ))}
      </View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-2">
          <ColorDot color={stage.color} />
          <ThemedText variant="bodyStrong" className="shrink">
            {stage.name}
          </ThemedText>
          {stage.kind === 'active' && dayCount > 0 && (
            <ThemedText variant="caption" color="textMuted">
              for {pluralize('day', dayCount, true)}
            </ThemedText>
          )}
        </View>
        {onChangeStage && <TextButton label="Change stage" onPress={onChangeStage} />}
      </View>
    </View>
  );
}
