import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useListPieceIdsMutation } from '../../hooks/selection/useSelectionMutations';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { PieceFilter } from '../../services/pieces/pieceFilter';
import { replaceItems } from '../../utils/replaceItems';

export interface PieceSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  start: () => void;
  stop: () => void;
  /** Starts the selection if it is not active. */
  setSelected: (pieceIds: readonly string[], isSelected: boolean) => void;
  /** Adds every piece that matches `filter`, whether or not its page has loaded. */
  selectMatching: (filter: PieceFilter) => void;
}

const NO_IDS: ReadonlySet<string> = new Set();

/** Multi-select for a tab screen. While it is active, the tab bar hides and Android Back ends it. */
export function usePieceSelection(): PieceSelection {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const isFocused = useIsFocused();
  const { mutate: listPieceIds } = useListPieceIdsMutation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;

  const selection = useMemo<PieceSelection>(() => {
    function setSelected(pieceIds: readonly string[], isSelected: boolean): void {
      setSelectedIds(ids => replaceItems(ids ?? NO_IDS, pieceIds, isSelected ? pieceIds : []));
    }
    return {
      isActive: selectedIds !== null,
      selectedIds: selectedIds ?? NO_IDS,
      start: () => setSelectedIds(NO_IDS),
      stop: () => setSelectedIds(null),
      setSelected,
      selectMatching: filter => listPieceIds(filter, { onSuccess: ids => setSelected(ids, true) }),
    };
  }, [selectedIds, listPieceIds]);

  useAndroidBack(selection.stop, isActive && isFocused);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isActive ? { display: 'none' } : undefined });
  }, [navigation, isActive]);

  return selection;
}
