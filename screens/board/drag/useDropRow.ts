import { useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { GUTTER } from '../../../theme/layout';

/** A horizontal scroll view with one drop target per stage: the chips, or the columns. */
export interface DropRow {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  /** The row's distance from the top of the screen's safe area. */
  top: SharedValue<number>;
  /** The right edge of each target, in the coordinates of the scrolled content. */
  rightEdges: SharedValue<number[]>;
}

export function useDropRow(): DropRow {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const top = useSharedValue(0);
  const rightEdges = useSharedValue<number[]>([]);
  return useMemo(
    () => ({ scrollRef, scrollOffset, top, rightEdges }),
    [scrollRef, scrollOffset, top, rightEdges],
  );
}

/** Records the new offset at once, because the scroll event may arrive a frame later. */
export function scrollRowBy(row: DropRow, distance: number, viewportWidth: number): void {
  'worklet';
  const maxOffset = (row.rightEdges.get().at(-1) ?? 0) + GUTTER - viewportWidth;
  const offset = Math.max(0, Math.min(row.scrollOffset.get() + distance, maxOffset));
  row.scrollOffset.set(offset);
  scrollTo(row.scrollRef, offset, 0, false);
}
