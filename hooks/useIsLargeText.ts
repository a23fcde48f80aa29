import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True at text sizes that leave too little room for two things side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
