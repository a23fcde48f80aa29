import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';

/** Scrolling content with the page gutters and a 16 pt gap between children. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <View className="gap-4 px-5 pt-1" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
