import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePickValue } from '../../hooks/usePickValue';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { CheckMark } from '../display/CheckMark';
import { ListRow } from '../display/ListRow';
import { BatchCountSheet } from './BatchCountSheet';
import { describePieceGroup } from './describePieceGroup';
import { PiecePhoto } from './PiecePhoto';

interface PieceGroupSelectRowProps {
  group: PieceGroup;
  selectedIds: ReadonlySet<string>;
  /** Receives the ids of this group that are now selected. */
  onChange: (pieceIds: string[]) => void;
  /** Follows the serial number or the count. */
  detail?: string;
}

/** A press selects all of the group or none. A selected batch can then be reduced to some. */
export function PieceGroupSelectRow(props: PieceGroupSelectRowProps): ReactNode {
  const { group, selectedIds, onChange, detail } = props;
  const pickValue = usePickValue();
  const pieceCount = group.pieceIds.length;
  const selectedGroupIds = group.pieceIds.filter(id => selectedIds.has(id));
  const selectedCount = selectedGroupIds.length;

  function selectCount(count: number): void {
    const unselectedIds = group.pieceIds.filter(id => !selectedIds.has(id));
    onChange([...selectedGroupIds, ...unselectedIds].slice(0, count));
  }

  function askCount(): void {
    pickValue<number>(
      close => (
        <BatchCountSheet
          title={group.name}
          verb="Select"
          pieceCount={pieceCount}
          onSelect={close}
        />
      ),
      selectCount,
    );
  }

  return (
    <View>
      <ListRow
        role="checkbox"
        isChecked={selectedCount > 0}
        title={group.name}
        subtitle={joinDetails([describePieceGroup(group), detail])}
        leading={<PiecePhoto piece={group} />}
        trailing={<CheckMark isChecked={selectedCount > 0} />}
        onPress={() => selectCount(selectedCount > 0 ? 0 : pieceCount)}
      />
      {pieceCount > 1 && selectedCount > 0 && (
        <View className="mb-3 max-w-full flex-row items-center gap-1 self-end rounded-full bg-surfaceMuted">
          <IconButton
            icon={Minus}
            label={`One fewer ${group.name}`}
            variant="plain"
            onPress={() => selectCount(selectedCount - 1)}
          />
          <View className="shrink">
            <TextButton
              label={`${selectedCount} of ${pieceCount}`}
              accessibilityLabel={`How many ${group.name}, ${selectedCount} of ${pieceCount}`}
              onPress={askCount}
            />
          </View>
          <IconButton
            icon={Plus}
            label={`One more ${group.name}`}
            variant="plain"
            isDisabled={selectedCount === pieceCount}
            onPress={() => selectCount(selectedCount + 1)}
          />
        </View>
      )}
    </View>
  );
}
