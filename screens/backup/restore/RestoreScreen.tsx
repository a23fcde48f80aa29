import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { HeaderBar } from '../../../components/layout/HeaderBar';
import { Screen } from '../../../components/layout/Screen';
import type { RestoreState } from '../../../hooks/backup/useRestoreFlow';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import type { RestoreRequest } from '../../../services/restore/restoreStudio';
import { RestorePreviewView } from './RestorePreviewView';
import {
  RestoreFailureView,
  RestoreOpeningView,
  RestoreProgressView,
  RestoreResultView,
} from './RestoreStatusViews';

const SUBTITLES: Record<RestoreState['status'], string> = {
  opening: 'Nothing has changed yet',
  preview: 'Nothing has changed yet',
  running: 'In progress',
  restored: 'Finished',
  failed: 'Nothing has changed',
};

interface RestoreScreenProps {
  state: RestoreState;
  onRestart: (request: RestoreRequest) => void;
  onDismiss: () => void;
}

/** Undefined while the screen cannot be left. */
function getCloseHandler({ state, onDismiss }: RestoreScreenProps): (() => void) | undefined {
  if (state.status === 'opening' || state.status === 'running') return undefined;
  return state.status === 'preview' ? () => state.answer(false) : onDismiss;
}

export function RestoreScreen(props: RestoreScreenProps): ReactNode {
  const { state, onRestart, onDismiss } = props;
  const { request } = state;
  const close = getCloseHandler(props);
  useAndroidBack(() => close?.(), true);

  return (
    <Screen>
      <HeaderBar
        title={request.kind === 'recoveryCopy' ? 'Restore recovery copy' : 'Restore backup'}
        subtitle={SUBTITLES[state.status]}
        exitButton={
          <IconButton icon={X} label="Close" isDisabled={!close} onPress={() => close?.()} />
        }
      />
      {state.status === 'opening' && <RestoreOpeningView />}
      {state.status === 'preview' && (
        <RestorePreviewView
          request={request}
          preview={state.preview}
          onConfirm={() => state.answer(true)}
        />
      )}
      {state.status === 'running' && <RestoreProgressView progress={state.progress} />}
      {state.status === 'restored' && (
        <RestoreResultView result={state.result} onDone={onDismiss} />
      )}
      {state.status === 'failed' && (
        <RestoreFailureView
          error={state.error}
          button={
            request.kind === 'pickedFile'
              ? { label: 'Choose another file', onPress: () => onRestart(request) }
              : { label: 'Go back', onPress: onDismiss }
          }
        />
      )}
    </Screen>
  );
}
