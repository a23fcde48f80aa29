import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { FLOATING_SHADOW } from '../../../theme/shadows';
import { CardSummary } from '../CardSummary';
import type { BoardDrag } from './useBoardDrag';

const TIMING = { duration: 140 };
const TILT_DEGREES = 3;
const LIFT_SCALE = 0.03;
/** Over the chips, the card hangs this far below the finger, so that they stay readable. */
const CHIP_CLEARANCE = 40;

interface DragPreviewProps {
  drag: BoardDrag;
  group: PieceGroup;
  width: number;
}

/** The lifted card. It is drawn above the Board, because a column clips its own cards. */
export function DragPreview({ drag, group, width }: DragPreviewProps): ReactNode {
  const { state } = drag;
  const columnTop = drag.columnRow.top;
  const liftProgress = useSharedValue(0);
  const isAboveColumns = useDerivedValue(
    () => (state.get()?.point.y ?? Infinity) < columnTop.get(),
  );
  const clearanceProgress = useDerivedValue(() => withTiming(isAboveColumns.get() ? 1 : 0, TIMING));

  useEffect(() => {
    liftProgress.set(withTiming(1, TIMING));
  }, [liftProgress]);

  const followStyle = useAnimatedStyle(() => {
    const current = state.get();
    if (!current) return { opacity: 0 };
    const { point, touchOffset } = current;
    const clearance = clearanceProgress.get() * (touchOffset.y + CHIP_CLEARANCE);
    return {
      opacity: 1,
      transform: [
        { translateX: point.x - touchOffset.x },
        { translateY: point.y - touchOffset.y + clearance },
        { rotate: `${liftProgress.get() * TILT_DEGREES}deg` },
        { scale: 1 + liftProgress.get() * LIFT_SCALE },
      ],
    };
  });

  return (
    <Animated.View
      testID="board-drag-preview"
      aria-hidden
      style={[styles.preview, { width }, followStyle]}
    >
      <View className="rounded-2xl border border-border bg-surface pr-2" style={FLOATING_SHADOW}>
        <CardSummary group={group} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
