import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PieceSelection } from '../../components/selection/usePieceSelection';
import { usePlatform } from '../../contexts/PlatformContext';
import { useStages } from '../../contexts/StudioSetupContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { GUTTER } from '../../theme/layout';
import { BoardColumn } from './BoardColumn';
import { BoardContext } from './BoardContext';
import {
  calculateBoardLayout,
  calculateRightEdges,
  COLUMN_GAP,
  COLUMN_PADDING,
} from './boardLayout';
import { DragPreview } from './drag/DragPreview';
import { useBoardDrag } from './drag/useBoardDrag';
import { StageChips } from './StageChips';
import { useCardActions } from './useCardActions';
import { useColumnFocus } from './useColumnFocus';

interface BoardProps {
  pieceCounts: Record<string, number>;
  selection: PieceSelection;
}

/** The chips and columns. They must be direct children of `Screen`, which positions the drag. */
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
  const { scrollRef, top, rightEdges } = drag.columnRow;
  const focus = useColumnFocus(drag.columnRow, layout.scrollInterval, pieceCounts);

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
      <View
        className="flex-1"
        style={{ paddingBottom }}
        onLayout={event => top.set(event.nativeEvent.layout.y)}
      >
        <Animated.ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={layout.scrollInterval}
          decelerationRate="fast"
          onContentSizeChange={focus.restoreScrollOffset}
          contentContainerStyle={styles.columns}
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
        </Animated.ScrollView>
      </View>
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

const styles = StyleSheet.create({ columns: { gap: COLUMN_GAP, paddingHorizontal: GUTTER } });
