import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useCurrentSheet } from '../../contexts/SheetContext';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { RowGroup } from '../display/RowGroup';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** False entries are skipped, so that an item can be conditional. */
  items: readonly (MenuItem | false)[];
}

/** A list of actions. The sheet closes, then the chosen action runs. */
export function MenuSheet({ title, subtitle, items }: MenuSheetProps): ReactNode {
  const { dismiss } = useCurrentSheet();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowGroup>
        {items
          .filter(item => item !== false)
          .map(item => (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.detail}
              accessibilityLabel={item.label}
              titleColor={item.isDestructive ? 'danger' : 'text'}
              leading={
                <IconTile icon={item.icon} tone={item.isDestructive ? 'danger' : 'primary'} />
              }
              trailing={null}
              onPress={() => {
                dismiss();
                item.onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
