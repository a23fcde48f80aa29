import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { calculateScrollVelocity, findItemIndex, type Point } from './dragGeometry';
import { scrollRowBy, useDropRow, type DropRow } from './useDropRow';

/** Bounds the scroll distance of a frame that follows a stall. */
const MAX_FRAME_DURATION_MS = 50;

/** The drag in progress. Points are relative to the top left of the screen's safe area. */
export interface DragState {
  /** Identifies the gesture that owns the drag, so that a second finger cannot start another. */
  gestureId: string;
  startPoint: Point;
  /** Where in the card the finger is. */
  touchOffset: Point;
  point: Point;
}

/** What the cards' gestures, the drop targets and the preview share. */
export interface BoardDrag {
  chipRow: DropRow;
  columnRow: DropRow;
  state: SharedValue<DragState | null>;
  /** The index of the stage under the finger, or null. */
  targetIndex: SharedValue<number | null>;
  /** A worklet. Null above the chips, where a release cancels the drag. */
  findTargetIndex: (point: Point) => number | null;
  liftGroup: (group: PieceGroup) => void;
  /** A null `stageIndex` cancels the drag. */
  releaseGroup: (stageIndex: number | null) => void;
}

/**
 * The finger's position, the target and the edge scrolling stay on the UI thread. React renders
 * at the lift and the release. `drag` keeps its identity.
 */
export function useBoardDrag(
  viewportWidth: number,
  onDrop: (group: PieceGroup, stageIndex: number) => void,
): { drag: BoardDrag; liftedGroup: PieceGroup | null } {
  const { haptics } = usePlatform();
  const chipRow = useDropRow();
  const columnRow = useDropRow();
  const state = useSharedValue<DragState | null>(null);
  const targetIndex = useSharedValue<number | null>(null);
  const [liftedGroup, setLiftedGroup] = useState<PieceGroup | null>(null);
  // The card's cell may show another group by the release, which may also precede the next render.
  const liftedGroupRef = useRef<PieceGroup | null>(null);
  const onDropRef = useRef(onDrop);

  useEffect(() => {
    onDropRef.current = onDrop;
  });

  const findRow = useCallback(
    ({ y }: Point): DropRow | null => {
      'worklet';
      if (y >= columnRow.top.get()) return columnRow;
      return y >= chipRow.top.get() ? chipRow : null;
    },
    [chipRow, columnRow],
  );

  const findTargetIndex = useCallback(
    (point: Point): number | null => {
      'worklet';
      const row = findRow(point);
      return row && findItemIndex(row.rightEdges.get(), row.scrollOffset.get() + point.x);
    },
    [findRow],
  );

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = state.get();
    targetIndex.set(current && findTargetIndex(current.point));
    if (!current) return;
    const row = findRow(current.point);
    const velocity = calculateScrollVelocity(current.point.x, current.startPoint.x, viewportWidth);
    if (row && velocity !== 0) {
      const durationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
      scrollRowBy(row, velocity * durationMs, viewportWidth);
    }
  }, false);

  useEffect(() => {
    frameCallback.setActive(liftedGroup !== null);
  }, [frameCallback, liftedGroup]);

  const drag = useMemo<BoardDrag>(
    () => ({
      chipRow,
      columnRow,
      state,
      targetIndex,
      findTargetIndex,
      liftGroup: group => {
        haptics.playEffect('lift');
        liftedGroupRef.current = group;
        setLiftedGroup(group);
      },
      releaseGroup: stageIndex => {
        const group = liftedGroupRef.current;
        liftedGroupRef.current = null;
        setLiftedGroup(null);
        targetIndex.set(null);
        if (group && stageIndex !== null) onDropRef.current(group, stageIndex);
      },
    }),
    [chipRow, columnRow, state, targetIndex, findTargetIndex, haptics],
  );

  return { drag, liftedGroup };
}
