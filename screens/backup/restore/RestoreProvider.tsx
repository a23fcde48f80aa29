import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RestoreContext } from '../../../contexts/RestoreContext';
import { useRestoreFlow } from '../../../hooks/backup/useRestoreFlow';
import type { RestoreTarget } from '../../../services/restore/restoreStudio';
import { RestoreScreen } from './RestoreScreen';

interface RestoreProviderProps {
  target: RestoreTarget;
  onRestored: () => void;
  children: ReactNode;
}

/**
 * The restore screen covers the whole app instead of being a route. So it also works when the
 * studio cannot be opened, nothing behind it can be reached, and it outlives the navigator.
 */
export function RestoreProvider({ target, onRestored, children }: RestoreProviderProps): ReactNode {
  const { state, startRestore, dismiss } = useRestoreFlow(target, onRestored);
  return (
    <RestoreContext value={startRestore}>
      <View className="flex-1" aria-hidden={state !== null} collapsable={false}>
        {children}
      </View>
      {state && (
        <View style={StyleSheet.absoluteFill} collapsable={false}>
          <RestoreScreen state={state} onRestart={startRestore} onDismiss={dismiss} />
        </View>
      )}
    </RestoreContext>
  );
}
