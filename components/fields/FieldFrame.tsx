import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../display/AppText';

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
        <AppText variant="captionStrong" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {note !== undefined && (
        <AppText
          variant="caption"
          color={error === undefined ? 'textMuted' : 'danger'}
          role={error === undefined ? undefined : 'alert'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}
