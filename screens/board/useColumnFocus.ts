import {
  useFocusEffect,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStages } from '../../contexts/StudioSetupContext';
import type { TabParamList } from '../../navigation/types';
import type { DropRow } from './drag/useDropRow';

interface ColumnFocus {
  /** The column that the Board is scrolled to. */
  index: number;
  scrollToColumn: (index: number) => void;
  /** Returns to the focused column after the columns are laid out or resized. */
  restoreScrollOffset: () => void;
}

/** Starts at the first stage that has pieces, and follows the route's `stageId` and scrolling. */
export function useColumnFocus(
  { scrollRef, scrollOffset }: DropRow,
  scrollInterval: number,
  pieceCounts: Record<string, number>,
  isDragging: boolean,
): ColumnFocus {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Board'>>();
  const requestedStageId = useRoute<RouteProp<TabParamList, 'Board'>>().params?.stageId;
  const stages = useStages();
  const isMotionReduced = useReducedMotion();
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      stages.findIndex(stage => pieceCounts[stage.id]),
    ),
  );

  const scrollToColumn = useCallback(
    (columnIndex: number, animated = !isMotionReduced) => {
      setIndex(columnIndex);
      scrollRef.current?.scrollTo({ x: columnIndex * scrollInterval, animated });
    },
    [scrollRef, scrollInterval, isMotionReduced],
  );

  useAnimatedReaction(
    () => (scrollInterval > 0 ? Math.round(scrollOffset.get() / scrollInterval) : 0),
    (scrolledIndex, previousIndex) => {
      if (previousIndex !== null && scrolledIndex !== previousIndex) {
        scheduleOnRN(setIndex, scrolledIndex);
      }
    },
  );

  // A drag's edge scrolling ends between two columns, and only a swipe snaps by itself.
  useEffect(() => {
    if (!isDragging) return;
    return () => scrollToColumn(Math.round(scrollOffset.get() / scrollInterval));
  }, [isDragging, scrollOffset, scrollInterval, scrollToColumn]);

  useFocusEffect(
    useCallback(() => {
      const requestedIndex = stages.findIndex(stage => stage.id === requestedStageId);
      if (requestedIndex === -1) return;
      scrollToColumn(requestedIndex, false);
      navigation.setParams({ stageId: undefined });
    }, [navigation, requestedStageId, stages, scrollToColumn]),
  );

  return { index, scrollToColumn, restoreScrollOffset: () => scrollToColumn(index, false) };
}
