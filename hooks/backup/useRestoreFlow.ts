import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { RestoreProgress } from '../../services/restore/restoreSource';
import {
  restoreStudio,
  type RestorePreview,
  type RestoreRequest,
  type RestoreResult,
  type RestoreTarget,
} from '../../services/restore/restoreStudio';
import { refreshQueries } from '../queryClient';

type RestoreStage =
  | { status: 'opening' }
  | { status: 'preview'; preview: RestorePreview; answer: (isConfirmed: boolean) => void }
  | { status: 'running'; progress: RestoreProgress }
  | { status: 'restored'; result: RestoreResult }
  | { status: 'failed'; error: unknown };

export type RestoreState = RestoreStage & { request: RestoreRequest };

interface RestoreFlow {
  /** Null while no restore is on screen. */
  state: RestoreState | null;
  startRestore: (request: RestoreRequest) => void;
  /** Leaves a result or a failure. */
  dismiss: () => void;
}

export function useRestoreFlow(target: RestoreTarget, onRestored: () => void): RestoreFlow {
  const queryClient = useQueryClient();
  const [state, setState] = useState<RestoreState | null>(null);
  const isRunning = useRef(false);

  async function runRestore(request: RestoreRequest): Promise<void> {
    const showStage = (stage: RestoreStage): void => setState({ ...stage, request });
    showStage({ status: 'opening' });
    try {
      const result = await restoreStudio(target, request, {
        confirmPreview: preview =>
          new Promise(answer => showStage({ status: 'preview', preview, answer })),
        onProgress: progress => showStage({ status: 'running', progress }),
      });
      if (result) {
        onRestored();
        showStage({ status: 'restored', result });
      } else {
        setState(null);
      }
    } catch (error) {
      showStage({ status: 'failed', error });
      // The pre-restore copy may have been made before the failure.
      await refreshQueries(queryClient);
    }
  }

  function startRestore(request: RestoreRequest): void {
    if (isRunning.current) return;
    isRunning.current = true;
    void runRestore(request).finally(() => {
      isRunning.current = false;
    });
  }

  return { state, startRestore, dismiss: () => setState(null) };
}
