import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomMargin } from '../../hooks/useBottomInset';

/** Holds a screen's main actions, stacked, above the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomMargin();
  return (
    <View
      className="gap-2.5 border-t border-border bg-background px-5 pt-3"
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}
