import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServiceContext } from '../contexts/StudioContext';
import { runMaintenance } from '../services/startup/runMaintenance';
import { refreshQueries } from './queryClient';

/** Leaves the database to the first screen's queries. */
const LAUNCH_DELAY_MS = 1000;

/** Runs maintenance shortly after launch and on each return to the foreground. */
export function useMaintenance(): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function maintainStudio(): Promise<void> {
      await runMaintenance(context);
      await refreshQueries(queryClient);
    }
    const timer = setTimeout(() => void maintainStudio(), LAUNCH_DELAY_MS);
    const unsubscribe = context.platform.appState.subscribe(visibility => {
      if (visibility === 'foreground') void maintainStudio();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [context, queryClient]);
}
