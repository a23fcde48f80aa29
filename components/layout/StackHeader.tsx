import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../controls/IconButton';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface StackHeaderProps extends Omit<HeaderBarProps, 'exitButton'> {
  /** `close` is for forms. */
  exit?: keyof typeof EXIT_BUTTONS;
}

/** The header of a pushed screen. Keep it outside `QueryView`, so that Back is always there. */
export function StackHeader({ exit = 'back', ...props }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderBar
      {...props}
      exitButton={<IconButton {...EXIT_BUTTONS[exit]} onPress={() => navigation.goBack()} />}
    />
  );
}
