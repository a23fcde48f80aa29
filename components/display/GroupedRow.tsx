import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list that looks like a `RowGroup`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  return (
    <View
      className={clsx('bg-surface px-4', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
