import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { IconTile } from '../../../components/display/IconTile';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { TextField } from '../../../components/fields/TextField';
import { BatchCountField } from '../../../components/pieces/BatchCountField';
import { describePieceGroup } from '../../../components/pieces/describePieceGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { parseBatchCount } from '../../../domain/batchCounts';
import { PASSED_RESULT, type PieceResult, type ResultsByPieceId } from '../../../domain/firings';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';

const FAILURE_REASONS = [
  'Cracked',
  'Warped',
  'Blew up',
  'Glaze ran',
  'Crawled',
  'Pinholed',
  'Bloated',
];

interface ResultSheetProps {
  group: PieceGroup & PieceResult;
  onSelect: (results: ResultsByPieceId) => void;
}

/** Sets the result of a piece, or of some pieces of a batch. One tap on a result closes it. */
export function ResultSheet({ group, onSelect }: ResultSheetProps): ReactNode {
  const pieceCount = group.pieceIds.length;
  const initialCount = group.outcome === 'passed' ? 1 : pieceCount;
  const [countText, setCountText] = useState(String(initialCount));
  const [typedReason, setTypedReason] = useState('');
  const count = parseBatchCount(countText, pieceCount);
  const hasTypedReason = typedReason.trim() !== '';

  function selectResult(result: PieceResult): void {
    if (count === null) return;
    onSelect(Object.fromEntries(group.pieceIds.slice(-count).map(pieceId => [pieceId, result])));
  }

  function selectFailure(reason: string): void {
    selectResult({ outcome: 'failed', failureReason: reason.trim() });
  }

  return (
    <Sheet
      title={group.name}
      subtitle={describePieceGroup(group)}
      isDirty={hasTypedReason}
      footer={
        hasTypedReason && <Button label="Mark as lost" onPress={() => selectFailure(typedReason)} />
      }
    >
      {pieceCount > 1 && (
        <BatchCountField pieceCount={pieceCount} value={countText} onChangeText={setCountText} />
      )}
      <FieldFrame label="Lost: what went wrong?">
        <View className="flex-row flex-wrap gap-x-2">
          {FAILURE_REASONS.map(reason => (
            <Chip
              key={reason}
              label={reason}
              isSelected={reason === group.failureReason}
              onPress={() => selectFailure(reason)}
            />
          ))}
        </View>
        <TextField
          label="Another reason"
          isLabelHidden
          placeholder="Another reason"
          maxLength={MAX_NAME_LENGTH}
          value={typedReason}
          onChangeText={setTypedReason}
        />
      </FieldFrame>
      <RowGroup>
        {group.outcome !== 'refire' && (
          <ListRow
            title="Needs a refire"
            subtitle="Keeps its stage for another firing"
            leading={<IconTile icon={RotateCw} tone="warning" />}
            trailing={null}
            onPress={() => selectResult({ outcome: 'refire', failureReason: null })}
          />
        )}
        {group.outcome !== 'passed' && (
          <ListRow
            title="Came out well"
            leading={<IconTile icon={Check} tone="success" />}
            trailing={null}
            onPress={() => selectResult(PASSED_RESULT)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
