import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SheetProvider } from '../contexts/SheetContext';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';
import { BACKUP_SCREENS } from './routes/backupRoutes';
import { CHECK_SCREENS } from './routes/checkRoutes';
import { FIRING_SCREENS } from './routes/firingRoutes';
import { GLAZE_SCREENS } from './routes/glazeRoutes';
import { MARKET_SCREENS } from './routes/marketRoutes';
import { PIECE_SCREENS } from './routes/pieceRoutes';
import { SALES_SCREENS } from './routes/salesRoutes';
import { SETTINGS_SCREENS } from './routes/settingsRoutes';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each routes file checks its own components against their parameters. */
const PUSHED_SCREENS = Object.entries({
  ...BACKUP_SCREENS,
  ...CHECK_SCREENS,
  ...FIRING_SCREENS,
  ...GLAZE_SCREENS,
  ...MARKET_SCREENS,
  ...PIECE_SCREENS,
  ...SALES_SCREENS,
  ...SETTINGS_SCREENS,
}) as [keyof RootStackParamList, ComponentType][];

const LIGHT_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};
const DARK_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};

/** Every screen is a card, because a native modal would cover the sheets and toasts. */
export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {PUSHED_SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
