import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabProvider } from '../contexts/TabContext';
import { useReminderNavigation } from '../hooks/checks/useReminderNavigation';
import { useMaintenance } from '../hooks/useMaintenance';
import { BoardScreen } from '../screens/board/BoardScreen';
import { GlazeLabScreen } from '../screens/glazes/GlazeLabScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { PiecesScreen } from '../screens/pieces/PiecesScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { CapsuleTabBar } from './CapsuleTabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useMaintenance();
  useReminderNavigation();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabProvider tabName={route.name}>{children}</TabProvider>
      )}
      tabBar={props => <CapsuleTabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Pieces" component={PiecesScreen} />
      <Tabs.Screen name="Board" component={BoardScreen} />
      <Tabs.Screen name="GlazeLab" component={GlazeLabScreen} />
      <Tabs.Screen name="Market" component={MarketsScreen} />
    </Tabs.Navigator>
  );
}
