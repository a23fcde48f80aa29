import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

interface ChipRowProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** One scrolling line of chips. It sits inside the page gutters and scrolls to the screen's edges. */
export function ChipRow({ ref, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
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
