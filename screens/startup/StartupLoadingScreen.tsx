import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { Illustration } from '../../components/states/Illustration';
import { useThemeColors } from '../../theme/useThemeColors';

/** The splash screen covers this at launch. It shows when the studio is opened again after a failure. */
export function StartupLoadingScreen(): ReactNode {
  const colors = useThemeColors();
  return (
    <Screen>
      <View className="flex-1 items-center justify-center gap-6">
        <Illustration subject="pots" />
        <ActivityIndicator aria-label="Opening your studio" color={colors.primary} />
      </View>
    </Screen>
  );
}
