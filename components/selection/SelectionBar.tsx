import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { TAB_BAR_HEIGHT } from '../../theme/layout';
import { FLOATING_SHADOW } from '../../theme/shadows';
import { Icon } from '../display/Icon';
import { ThemedText } from '../display/ThemedText';
import type { PieceSelection } from './usePieceSelection';
import { useSelectionActions } from './useSelectionActions';

interface BarAction {
  label: string;
  icon: LucideIcon;
  color: 'text' | 'danger';
  onPress: () => void;
}

/** The actions on the selected pieces. It floats where the tab bar otherwise does. */
export function SelectionBar({ selection }: { selection: PieceSelection }): ReactNode {
  const bottom = useBottomMargin();
  const { moveSelection, glazeSelection, editSelection, deleteSelection } =
    useSelectionActions(selection);
  const isEmpty = selection.selectedIds.size === 0;
  const actions: BarAction[] = [
    { label: 'Move', icon: ArrowRight, color: 'text', onPress: moveSelection },
    { label: 'Glaze', icon: Paintbrush, color: 'text', onPress: glazeSelection },
    { label: 'Edit', icon: Pencil, color: 'text', onPress: editSelection },
    { label: 'Delete', icon: Trash, color: 'danger', onPress: deleteSelection },
  ];

  return (
    <View
      className="absolute w-[92%] max-w-[460px] flex-row self-center rounded-full border border-border bg-surface px-1"
      style={[FLOATING_SHADOW, { bottom, height: TAB_BAR_HEIGHT }]}
    >
      {actions.map(({ label, icon, color, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={`${label} selection`}
          disabled={isEmpty}
          onPress={onPress}
          className={clsx(
            'flex-1 items-center justify-center gap-0.5 active:opacity-60',
            isEmpty && 'opacity-40',
          )}
        >
          <Icon icon={icon} color={color} />
          <ThemedText
            variant="captionStrong"
            color={color}
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}
          >
            {label}
          </ThemedText>
        </Pressable>
      ))}
    </View>
  );
}
