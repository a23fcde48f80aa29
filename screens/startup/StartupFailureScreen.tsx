import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { EmptyState } from '../../components/states/EmptyState';
import { getErrorMessage } from '../../messages/getErrorMessage';

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupFailureScreen({ error, onRetry }: StartupFailureScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration="crate"
          title="Your studio couldn’t be opened"
          message={getErrorMessage(error, 'Nothing has been deleted.')}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScreenBody>
    </Screen>
  );
}
