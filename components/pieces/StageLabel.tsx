import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStage } from '../../contexts/StudioSetupContext';
import { joinDetails } from '../../utils/text';
import { ColorDot } from '../display/ColorDot';
import { ThemedText } from '../display/ThemedText';

interface StageLabelProps {
  stageId: string;
  /** Follows the name, as in `Wet · 3d`. */
  detail?: string;
}

export function StageLabel({ stageId, detail }: StageLabelProps): ReactNode {
  const stage = useStage(stageId);
  if (!stage) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <ColorDot color={stage.color} />
      <ThemedText variant="caption" color="textMuted" numberOfLines={1} className="shrink">
        {joinDetails([stage.name, detail])}
      </ThemedText>
    </View>
  );
}
