import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Chip } from '../../components/controls/Chip';
import { useStages } from '../../contexts/StudioSetupContext';
import { useBoardContext } from './BoardContext';
import { calculateRightEdges } from './boardLayout';
import { DropRowView } from './drag/DropRowView';

const CHIP_GAP = 8;

interface StageChipsProps {
  pieceCounts: Record<string, number>;
  focusedIndex: number;
  viewportWidth: number;
  onPress: (index: number) => void;
}

/** One chip per stage. It marks the focused column, or the target during a drag. */
export function StageChips(props: StageChipsProps): ReactNode {
  const { pieceCounts, focusedIndex, viewportWidth, onPress } = props;
  const stages = useStages();
  const { chipRow, targetIndex } = useBoardContext().drag;
  const { scrollRef, rightEdges } = chipRow;
  const animated = !useReducedMotion();
  const [dropIndex, setDropIndex] = useState<number | null>(null);
  const [widthsByStageId, setWidthsByStageId] = useState<Record<string, number>>({});

  useAnimatedReaction(
    () => targetIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setDropIndex, index);
    },
  );

  useEffect(() => {
    const widths = stages.map(stage => widthsByStageId[stage.id] ?? 0);
    const edges = calculateRightEdges(widths, CHIP_GAP);
    rightEdges.set(edges);
    const focusedCenter = (edges[focusedIndex] ?? 0) - (widths[focusedIndex] ?? 0) / 2;
    scrollRef.current?.scrollTo({ x: focusedCenter - viewportWidth / 2, animated });
  }, [rightEdges, scrollRef, stages, widthsByStageId, focusedIndex, viewportWidth, animated]);

  return (
    <DropRowView row={chipRow} gap={CHIP_GAP} style={{ paddingBottom: 8 }}>
      {stages.map((stage, index) => (
        <View
          key={stage.id}
          onLayout={({ nativeEvent: { layout } }) =>
            setWidthsByStageId(widths => ({ ...widths, [stage.id]: layout.width }))
          }
        >
          <Chip
            label={`${stage.name} ${pieceCounts[stage.id] ?? 0}`}
            dotColor={stage.color}
            isSelected={index === (dropIndex ?? focusedIndex)}
            onPress={() => onPress(index)}
          />
        </View>
      ))}
    </DropRowView>
  );
}
