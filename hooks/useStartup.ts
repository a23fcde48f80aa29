import { useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import type { Platform } from '../platform/platform';
import type { RestoreTarget } from '../services/restore/restoreStudio';
import type { ServiceContext } from '../services/serviceContext';
import { getStudioSetup, type StudioSetup } from '../services/settings/getStudioSetup';
import { openStudio } from '../services/startup/openStudio';

export type StartupState =
  | { status: 'loading'; previousContext?: ServiceContext }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; context: ServiceContext; setup: StudioSetup };

interface Startup {
  state: StartupState;
  restoreTarget: RestoreTarget;
  /** Discards every screen, form and query result, and opens the database again. */
  reopenStudio: () => void;
}

async function closeStudio(context: ServiceContext | undefined): Promise<void> {
  await context?.database.close().catch(() => undefined);
}

async function loadStudio(platform: Platform, fileMutex: Mutex): Promise<StartupState> {
  let context: ServiceContext | undefined;
  try {
    context = await openStudio(platform, fileMutex);
    return { status: 'ready', context, setup: await getStudioSetup(context) };
  } catch (error) {
    await closeStudio(context);
    return { status: 'failed', error };
  }
}

/** Opens the studio, and hides the splash screen once there is something to show. */
export function useStartup(platform: Platform): Startup {
  const queryClient = useQueryClient();
  const [fileMutex] = useState(() => new Mutex());
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') {
      void platform.hideSplashScreen();
      return;
    }
    queryClient.clear();
    void fileMutex
      .runExclusive(async () => {
        await closeStudio(state.previousContext);
        return loadStudio(platform, fileMutex);
      })
      .then(setState);
  }, [platform, fileMutex, queryClient, state]);

  const context = state.status === 'ready' ? state.context : undefined;
  return {
    state,
    restoreTarget: context ?? { platform, fileMutex },
    reopenStudio: () => setState({ status: 'loading', previousContext: context }),
  };
}
