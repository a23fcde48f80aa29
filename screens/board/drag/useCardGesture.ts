import { useEffect, useId, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import type { Point } from './dragGeometry';
import type { BoardDrag } from './useBoardDrag';

export const LIFT_DELAY_MS = 300;

/**
 * A finger that moves before `LIFT_DELAY_MS` fails this gesture and scrolls as usual. Once the
 * gesture is active, both platforms withhold the touch from the scroll views and the pressables.
 */
export function useCardGesture(drag: BoardDrag, group: PieceGroup): PanGesture {
  const { state, findTargetIndex, liftGroup, releaseGroup } = drag;
  const { left, top } = useSafeAreaInsets();
  const gestureId = useId();

  // A cell that unmounts takes its gesture with it, and the gesture then reports no end.
  useEffect(
    () => () => {
      if (state.get()?.gestureId !== gestureId) return;
      state.set(null);
      releaseGroup(null);
    },
    [state, gestureId, releaseGroup],
  );

  return useMemo(() => {
    const liftCard = (): void => liftGroup(group);
    const toPoint = (event: { absoluteX: number; absoluteY: number }): Point => {
      'worklet';
      return { x: event.absoluteX - left, y: event.absoluteY - top };
    };

    return Gesture.Pan()
      .withTestId(`board-card-${group.id}`)
      .activateAfterLongPress(LIFT_DELAY_MS)
      .onStart(event => {
        if (state.get()) return;
        const point = toPoint(event);
        state.set({ gestureId, startPoint: point, point, touchOffset: { x: event.x, y: event.y } });
        scheduleOnRN(liftCard);
      })
      .onUpdate(event => {
        const current = state.get();
        if (current?.gestureId === gestureId) state.set({ ...current, point: toPoint(event) });
      })
      .onEnd((event, isReleased) => {
        if (state.get()?.gestureId !== gestureId) return;
        state.set(null);
        scheduleOnRN(releaseGroup, isReleased ? findTargetIndex(toPoint(event)) : null);
      });
  }, [group, gestureId, left, top, state, findTargetIndex, liftGroup, releaseGroup]);
}
