import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { parseBatchCount } from '../../domain/batchCounts';
import { Button } from '../controls/Button';
import { Sheet } from '../sheets/Sheet';
import { BatchCountField } from './BatchCountField';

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
  const count = parseBatchCount(countText, pieceCount);

  return (
    <Sheet
      title={title}
      subtitle="All, or how many?"
      footer={<Button label={`${verb} all ${pieceCount}`} onPress={() => onSelect(pieceCount)} />}
    >
      <View className="flex-row items-start gap-3">
        <BatchCountField
          className="w-[164px]"
          isLabelHidden
          pieceCount={pieceCount}
          value={countText}
          onChangeText={setCountText}
        />
        <Button
          className="flex-1"
          variant="secondary"
          label={count === null ? verb : `${verb} ${count}`}
          isDisabled={count === null}
          onPress={() => count !== null && onSelect(count)}
        />
      </View>
    </Sheet>
  );
}
