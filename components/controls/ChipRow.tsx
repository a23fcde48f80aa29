import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** One scrolling line of chips. It sits inside the page gutters and scrolls to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
