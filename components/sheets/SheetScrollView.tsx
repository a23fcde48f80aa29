import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View, type HostInstance } from 'react-native';

/** Leaves room for the hint or error below a field. */
const FIELD_MARGIN = 32;

/**
 * The keyboard makes a sheet shorter instead of covering it, which can cut off the focused field.
 * `KeyboardAwareScrollView` does not fit here, because it expects a viewport that keeps its size.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  useEffect(() => {
    function revealField(top: number, height: number): void {
      // A field taller than the viewport keeps its first line in view.
      const offset = Math.min(top, top + height + FIELD_MARGIN - viewportHeight.current);
      if (offset > scrollOffset.current) scrollView.current?.scrollTo({ y: offset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The library's type omits null, which it returns while no field has focus.
      const field = TextInput.State.currentlyFocusedInput() as HostInstance | null;
      if (!field || !content.current) return;
      // The callback does not run for a field outside this sheet.
      field.measureLayout(content.current, (_left, top, _width, height) =>
        revealField(top, height),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      className="grow-0"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      onLayout={event => (viewportHeight.current = event.nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} className="gap-4 px-5 pb-3 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
