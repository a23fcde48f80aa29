import type { ViewStyle } from 'react-native';

// These are styles, not shadow-* classes: toggling such a class remounts a NativeWind component.
export const CARD_SHADOW: ViewStyle = { boxShadow: '0 2px 8px rgba(33, 25, 21, 0.06)' };
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 6px 20px rgba(33, 25, 21, 0.16)' };
