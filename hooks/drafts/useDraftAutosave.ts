import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../../contexts/PlatformContext';
import { refreshQueries } from '../queryClient';

const AUTOSAVE_INTERVAL_MS = 5000;

export type DraftStatus = 'none' | 'saved' | 'failed';

interface DraftAutosave {
  status: DraftStatus;
  /** Saves at once. Never rejects. */
  flushDraft: () => Promise<DraftStatus>;
}

/**
 * Calls `saveDraft`, which resolves to whether a draft exists, every 5 s and on going to the
 * background. Queries refresh once, on unmount, so that an autosave does not slow typing.
 */
export function useDraftAutosave(
  saveDraft: () => Promise<boolean>,
  hasInitialDraft: boolean,
): DraftAutosave {
  const { appState } = usePlatform();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<DraftStatus>(hasInitialDraft ? 'saved' : 'none');

  async function flushDraft(): Promise<DraftStatus> {
    const nextStatus = await saveDraft().then<DraftStatus, DraftStatus>(
      hasDraft => (hasDraft ? 'saved' : 'none'),
      () => 'failed',
    );
    setStatus(nextStatus);
    return nextStatus;
  }
  const runAutosave = useEffectEvent(() => void flushDraft());

  useEffect(() => {
    const timer = setInterval(() => runAutosave(), AUTOSAVE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(visibility => {
      if (visibility === 'background') runAutosave();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      void refreshQueries(queryClient);
    };
  }, [appState, queryClient]);

  return { status, flushDraft };
}
