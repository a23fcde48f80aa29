import { useEffect, useState } from 'react';
import type { Platform } from '../platform/platform';
import type { ServiceContext } from '../services/serviceContext';
import { getStudioSetup, type StudioSetup } from '../services/settings/getStudioSetup';
import { openStudio } from '../services/startup/openStudio';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; context: ServiceContext; setup: StudioSetup };

async function loadStudio(platform: Platform): Promise<StartupState> {
  let context: ServiceContext | undefined;
  try {
    context = await openStudio(platform);
    return { status: 'ready', context, setup: await getStudioSetup(context) };
  } catch (error) {
    await context?.database.close().catch(() => undefined);
    return { status: 'failed', error };
  }
}

/** Opens the studio, and hides the splash screen once there is something to show. */
export function useStartup(platform: Platform): { state: StartupState; retry: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') void loadStudio(platform).then(setState);
    else void platform.hideSplashScreen();
  }, [platform, state.status]);

  return { state, retry: () => setState({ status: 'loading' }) };
}
