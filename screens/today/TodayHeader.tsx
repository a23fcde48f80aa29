import { useNavigation } from '@react-navigation/native';
import Amphora from 'lucide-react-native/icons/amphora';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { TabHeader } from '../../components/layout/TabHeader';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { useShowSheet } from '../../contexts/SheetContext';
import { useDateFormatter, useToday } from '../../contexts/TodayContext';

/** The window width, at the default text size, that fits the full title beside three buttons. */
const FULL_TITLE_WIDTH = 360;

export function TodayHeader(): ReactNode {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const today = useToday();
  const { formatLongDate } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const title = width / fontScale < FULL_TITLE_WIDTH ? 'Today' : 'Studio Today';

  const menuItems: MenuItem[] = [
    {
      label: 'New piece',
      detail: 'One pot or a whole batch',
      icon: Amphora,
      onPress: () => navigation.navigate('PieceEditor'),
    },
    {
      label: 'New check',
      detail: 'Something to trim, turn or look at',
      icon: CalendarCheck,
      onPress: () => navigation.navigate('CheckEditor'),
    },
    {
      label: 'New firing',
      detail: 'Load the kiln',
      icon: Flame,
      onPress: () => navigation.navigate('FiringEditor'),
    },
  ];

  return (
    <TabHeader eyebrow={formatLongDate(today)} title={title}>
      <IconButton icon={Flame} label="Firings" onPress={() => navigation.navigate('Firings')} />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton
        icon={Plus}
        label="Add"
        variant="primary"
        onPress={() =>
          void showSheet(() => <MenuSheet title="Add to the studio" items={menuItems} />)
        }
      />
    </TabHeader>
  );
}
