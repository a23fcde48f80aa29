import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { Button, type ButtonProps } from '../controls/Button';
import { ErrorBanner } from '../display/ErrorBanner';
import { BottomBar } from './BottomBar';

const KEYBOARD_GAP = 12;

interface FormBodyProps {
  submitButton: ButtonProps;
  /** The failure of the last save. It shows above the button, and the fields keep their input. */
  error?: Error | null;
  /** Stays in view above the button, such as a running total. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolling fields, and a submit button that stays above the keyboard. */
export function FormBody({ submitButton, error, footer, children }: FormBodyProps): ReactNode {
  const [barHeight, setBarHeight] = useState(0);
  // The keyboard covers the home bar, so the bar's own bottom margin slides under it.
  const hiddenMargin = useBottomMargin() - KEYBOARD_GAP;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={barHeight - hiddenMargin + 2 * KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-5 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: hiddenMargin }}
        onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>
          <ErrorBanner error={error} />
          {footer}
          <Button {...submitButton} />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
