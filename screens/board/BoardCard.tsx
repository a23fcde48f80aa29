import clsx from 'clsx';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components/controls/IconButton';
import { describePieceGroup } from '../../components/pieces/describePieceGroup';
import { PieceGroupSelectRow } from '../../components/pieces/PieceGroupSelectRow';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { CARD_SHADOW } from '../../theme/shadows';
import { useBoardContext } from './BoardContext';
import { CardSummary, useCardDetails, useTimeInStage } from './CardSummary';
import { LIFT_DELAY_MS, useCardGesture } from './drag/useCardGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'move', label: 'Move to another stage' }];

interface BoardCardProps {
  group: PieceGroup;
}

export function BoardCard({ group }: BoardCardProps): ReactNode {
  const { selection } = useBoardContext();
  return (
    <View className="pb-2">
      {selection.isActive ? <MultiSelectCard group={group} /> : <DraggableCard group={group} />}
    </View>
  );
}

function MultiSelectCard({ group }: BoardCardProps): ReactNode {
  const { selection } = useBoardContext();
  return (
    <View className="rounded-2xl bg-surface px-3" style={CARD_SHADOW}>
      <PieceGroupSelectRow
        group={group}
        detail={useTimeInStage(group)}
        selectedIds={selection.selectedIds}
        onChange={pieceIds => {
          selection.setSelected(group.pieceIds, false);
          selection.setSelected(pieceIds, true);
        }}
      />
    </View>
  );
}

function DraggableCard({ group }: BoardCardProps): ReactNode {
  const { actions, drag, liftedGroupId } = useBoardContext();
  const gesture = useCardGesture(drag, group);
  const details = useCardDetails(group);
  const isLifted = group.id === liftedGroupId;

  // A lifted card stays mounted, because its views still receive the touch.
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <View
          collapsable={false}
          className={clsx('flex-row items-center rounded-2xl bg-surface', isLifted && 'opacity-0')}
          style={CARD_SHADOW}
        >
          <Pressable
            role="button"
            aria-label={`${group.name}, ${details}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => void actions.chooseStage(group)}
            onPress={() => void actions.openGroup(group)}
            // A hold belongs to the drag, so its release must not count as a press.
            delayLongPress={LIFT_DELAY_MS - 50}
            onLongPress={() => undefined}
            className="flex-1 active:opacity-60"
          >
            <CardSummary group={group} />
          </Pressable>
          <IconButton
            icon={EllipsisVertical}
            label={`Actions for ${group.name}, ${describePieceGroup(group)}`}
            variant="plain"
            onPress={() => void actions.showMenu(group)}
          />
        </View>
        {isLifted && (
          <View className="absolute inset-0 rounded-2xl border-[1.5px] border-dashed border-borderStrong" />
        )}
      </View>
    </GestureDetector>
  );
}
