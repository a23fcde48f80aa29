import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PieceSelection } from '../../components/selection/usePieceSelection';
import { usePlatform } from '../../contexts/PlatformContext';
import { useStages } from '../../contexts/StudioSetupContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { BoardColumn } from './BoardColumn';
import { BoardContext } from './BoardContext';
import {
  calculateBoardLayout,
  calculateRightEdges,
  COLUMN_GAP,
  COLUMN_PADDING,
} from './boardLayout';
import { DragPreview } from './drag/DragPreview';
import { DropRowView } from './drag/DropRowView';
import { useBoardDrag } from './drag/useBoardDrag';
import { StageChips } from './StageChips';
import { useCardActions } from './useCardActions';
import { useColumnFocus } from './useColumnFocus';

interface BoardProps {
  pieceCounts: Record<string, number>;
  selection: PieceSelection;
}

/** The chips, the columns and the lifted card. */
export function Board({ pieceCounts, selection }: BoardProps): ReactNode {
  const stages = useStages();
  const { haptics } = usePlatform();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const viewportWidth = windowWidth - insets.left - insets.right;
  const layout = calculateBoardLayout(viewportWidth, fontScale, stages.length);
  const actions = useCardActions();

  const { drag, liftedGroup } = useBoardDrag(viewportWidth, (group, stageIndex) => {
    const stage = stages[stageIndex];
    if (!stage || stage.id === group.stageId) return;
    haptics.playEffect('drop');
    void actions.moveGroup(group, stage);
  });
  const { rightEdges } = drag.columnRow;
  const focus = useColumnFocus(
    drag.columnRow,
    layout.scrollInterval,
    pieceCounts,
    liftedGroup !== null,
  );

  useEffect(() => {
    const widths = stages.map(() => layout.columnWidth);
    rightEdges.set(calculateRightEdges(widths, COLUMN_GAP));
  }, [rightEdges, stages, layout.columnWidth]);

  return (
    <BoardContext value={{ actions, drag, liftedGroupId: liftedGroup?.id, selection }}>
      <StageChips
        pieceCounts={pieceCounts}
        focusedIndex={focus.index}
        viewportWidth={viewportWidth}
        onPress={focus.scrollToColumn}
      />
      <DropRowView
        row={drag.columnRow}
        gap={COLUMN_GAP}
        style={{ flex: 1, paddingBottom }}
        snapToInterval={layout.scrollInterval}
        decelerationRate="fast"
        onContentSizeChange={focus.restoreScrollOffset}
      >
        {stages.map((stage, index) => (
          <BoardColumn
            key={stage.id}
            stage={stage}
            index={index}
            pieceCount={pieceCounts[stage.id] ?? 0}
            width={layout.columnWidth}
            isNearViewport={Math.abs(index - focus.index) <= layout.renderDistance}
          />
        ))}
      </DropRowView>
      {liftedGroup && (
        <DragPreview
          drag={drag}
          group={liftedGroup}
          width={layout.columnWidth - 2 * COLUMN_PADDING}
        />
      )}
    </BoardContext>
  );
}
