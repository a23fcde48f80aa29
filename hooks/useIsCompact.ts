import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const COMPACT_WIDTH = 350;

/** True on a narrow phone or with large text, where optional badges and icons are left out. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
