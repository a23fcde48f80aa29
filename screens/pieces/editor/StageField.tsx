import { useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { StageLabel } from '../../../components/pieces/StageLabel';
import { useStages } from '../../../contexts/StudioSetupContext';
import type { PieceValues } from '../../../services/pieces/pieceValues';

/** How far from the row's left edge the selected chip may start before the row scrolls to it. */
const SELECTED_CHIP_OFFSET = 140;

interface StageFieldProps {
  control: Control<PieceValues>;
  /** A piece with a sale cannot leave its stage. */
  isLocked: boolean;
}

export function StageField({ control, isLocked }: StageFieldProps): ReactNode {
  const stages = useStages();
  const { value, onChange } = useController({ control, name: 'stageId' }).field;
  const chipRow = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_OFFSET);
    chipRow.current?.scrollTo({ x, animated: false });
  }

  if (isLocked) {
    return (
      <FieldFrame label="Stage" hint="Delete its sale to change the stage.">
        <StageLabel stageId={value} />
      </FieldFrame>
    );
  }
  return (
    <FieldFrame label="Stage">
      <ChipRow ref={chipRow}>
        {stages.map(stage => (
          <View key={stage.id} onLayout={event => stage.id === value && scrollToChip(event)}>
            <Chip
              label={stage.name}
              dotColor={stage.color}
              isSelected={stage.id === value}
              onPress={() => onChange(stage.id)}
            />
          </View>
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
