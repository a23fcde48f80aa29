import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '../../theme/shadows';

/** A raised surface with no padding of its own. */
export function Card({ className, style, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={clsx('rounded-card bg-surface', className)}
      style={[CARD_SHADOW, style]}
      {...props}
    />
  );
}
