import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { StepperField } from '../fields/StepperField';
import { Sheet } from '../sheets/Sheet';

interface BatchCountSheetProps {
  title: string;
  /** Starts the label of each button, as in `Move all 24`. */
  verb: string;
  pieceCount: number;
  onSelect: (count: number) => void;
}

/** Asks "all, or how many?" of a batch. */
export function BatchCountSheet(props: BatchCountSheetProps): ReactNode {
  const { title, verb, pieceCount, onSelect } = props;
  const [countText, setCountText] = useState(String(Math.floor(pieceCount / 2)));
  const count = Number(countText);
  const isValid = /^\s*\d+\s*$/.test(countText) && count >= 1 && count <= pieceCount;

  return (
    <Sheet
      title={title}
      subtitle="All, or how many?"
      footer={<Button label={`${verb} all ${pieceCount}`} onPress={() => onSelect(pieceCount)} />}
    >
      <View className="flex-row items-start gap-3">
        <StepperField
          className="w-[164px]"
          label="How many"
          isLabelHidden
          min={1}
          max={pieceCount}
          value={countText}
          onChangeText={setCountText}
          error={isValid ? undefined : `Enter a number from 1 to ${pieceCount}.`}
        />
        <Button
          className="flex-1"
          variant="secondary"
          label={isValid ? `${verb} ${count}` : verb}
          isDisabled={!isValid}
          onPress={() => onSelect(count)}
        />
      </View>
    </Sheet>
  );
}
