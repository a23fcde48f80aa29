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
import { useStartup, type StartupState } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';
import { RestoreProvider } from './screens/backup/restore/RestoreProvider';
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
                  <Studio />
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
  const { state, restoreTarget, reopenStudio } = useStartup(usePlatform());
  return (
    <RestoreProvider target={restoreTarget} onRestored={reopenStudio}>
      <StudioContent state={state} onRetry={reopenStudio} />
    </RestoreProvider>
  );
}

function StudioContent({
  state,
  onRetry,
}: {
  state: StartupState;
  onRetry: () => void;
}): ReactNode {
  switch (state.status) {
    case 'loading':
      return <StartupLoadingScreen />;
    case 'failed':
      return <StartupFailureScreen error={state.error} onRetry={onRetry} />;
    case 'ready':
      return (
        <StudioContext value={state.context}>
          <StudioSetupProvider initialSetup={state.setup}>
            <ToastProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </ToastProvider>
          </StudioSetupProvider>
        </StudioContext>
      );
  }
}

const styles = StyleSheet.create({ root: { flex: 1 } });
