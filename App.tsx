import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { ConfirmationProvider } from './contexts/ConfirmationContext';
import { PlatformContext, usePlatform } from './contexts/PlatformContext';
import { StudioContext } from './contexts/StudioContext';
import { StudioSetupProvider } from './contexts/StudioSetupContext';
import { ToastProvider } from './contexts/ToastContext';
import { TodayProvider } from './contexts/TodayContext';
import { createQueryClient } from './hooks/queryClient';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';
import { StartupFailureScreen } from './screens/startup/StartupFailureScreen';
import { StartupLoadingScreen } from './screens/startup/StartupLoadingScreen';

interface AppProps {
  platform: Platform;
}

export function App({ platform }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <QueryClientProvider client={queryClient}>
              <TodayProvider>
                <ConfirmationProvider>
                  <ToastProvider>
                    <Studio />
                  </ToastProvider>
                </ConfirmationProvider>
              </TodayProvider>
            </QueryClientProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Studio(): ReactNode {
  const { state, retry } = useStartup(usePlatform());

  switch (state.status) {
    case 'loading':
      return <StartupLoadingScreen />;
    case 'failed':
      return <StartupFailureScreen error={state.error} onRetry={retry} />;
    case 'ready':
      return (
        <StudioContext value={state.context}>
          <StudioSetupProvider initialSetup={state.setup}>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </StudioSetupProvider>
        </StudioContext>
      );
  }
}

const styles = StyleSheet.create({ root: { flex: 1 } });
