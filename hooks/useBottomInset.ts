import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../theme/layout';

const MIN_BOTTOM_MARGIN = 12;

/** The gap between the screen's bottom edge and a bar that sits above it. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** The bottom padding that keeps scrolled content clear of the home bar and any tab bar. */
export function useBottomInset(): number {
  const isInTab = useContext(TabBarLayoutContext) !== undefined;
  return useBottomMargin() + (isInTab ? TAB_BAR_HEIGHT : 0) + 16;
}
