import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentSheet } from '../../contexts/SheetContext';
import { useConfirmDiscard } from '../../hooks/useUnsavedChangesGuard';
import { IconButton } from '../controls/IconButton';
import { ThemedText } from '../display/ThemedText';
import { SheetFrame } from './SheetFrame';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** `scroll` fits and scrolls the children. `list` is full height, for a virtualized list. */
  layout?: 'scroll' | 'list';
  /** Asks before a dismissal loses typed input. */
  isDirty?: boolean;
  /** Stays in view below the children, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of whatever `showSheet` renders. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, layout = 'scroll', isDirty = false, footer, children } = props;
  const { dismiss, setIsDirty } = useCurrentSheet();
  const confirmDiscard = useConfirmDiscard();

  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);

  function requestClose(): void {
    if (isDirty) void confirmDiscard().then(isConfirmed => isConfirmed && dismiss());
    else dismiss();
  }

  const header = (
    <View className="pb-3 pl-5 pr-2.5 pt-2">
      <View className="ml-[-10px] h-1 w-9 self-center rounded-full bg-border" />
      <View className="flex-row items-center gap-3 pt-2">
        <View className="flex-1">
          <ThemedText
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </ThemedText>
          {!!subtitle && (
            <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </ThemedText>
          )}
        </View>
        <IconButton icon={X} label="Close" variant="plain" onPress={requestClose} />
      </View>
    </View>
  );

  return (
    <SheetFrame
      label={title}
      header={header}
      isFullHeight={layout === 'list'}
      onRequestClose={requestClose}
    >
      {layout === 'list' ? (
        <View className="flex-1">{children}</View>
      ) : (
        <SheetScrollView>{children}</SheetScrollView>
      )}
      {!!footer && <View className="gap-2.5 border-t border-border px-5 pt-3">{footer}</View>}
    </SheetFrame>
  );
}
