import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../display/ThemedText';

export interface FieldFrameProps {
  label: string;
  /** The control keeps `label` as its accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  /** The words to show. They replace `hint`. */
  error?: string;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

/** A label above a control, and a hint or an error below it. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }): ReactNode {
  const { label, isLabelHidden, hint, error, className, children } = props;
  const note = error ?? hint;
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <ThemedText variant="captionStrong" color="textMuted">
          {label}
        </ThemedText>
      )}
      {children}
      {note !== undefined && (
        <ThemedText
          variant="caption"
          color={error === undefined ? 'textMuted' : 'danger'}
          role={error === undefined ? undefined : 'alert'}
        >
          {note}
        </ThemedText>
      )}
    </View>
  );
}
