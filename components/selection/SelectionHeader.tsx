import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../controls/IconButton';
import { TabHeader } from '../layout/TabHeader';
import type { PieceSelection } from './usePieceSelection';

interface SelectionHeaderProps {
  selection: PieceSelection;
  eyebrow: string;
  /** Controls before the close button. */
  children?: ReactNode;
}

/** Replaces a tab's header while pieces are being selected. */
export function SelectionHeader({ selection, eyebrow, children }: SelectionHeaderProps): ReactNode {
  return (
    <TabHeader eyebrow={eyebrow} title={`${selection.selectedIds.size} selected`}>
      {children}
      <IconButton icon={X} label="Stop selecting" onPress={selection.stop} />
    </TabHeader>
  );
}
