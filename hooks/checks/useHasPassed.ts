import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from '../../contexts/PlatformContext';

/** A longer timeout overflows and fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
/** Covers a timer that fires slightly before the clock reaches its time. */
const TIMER_MARGIN_MS = 100;

/** True from `instant` on. The component renders again when that changes. */
export function useHasPassed(instant: number): boolean {
  const { clock, appState } = usePlatform();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function restartTimer(): void {
        clearTimeout(timer);
        const delay = instant - clock.now() + TIMER_MARGIN_MS;
        if (delay > 0 && delay <= MAX_TIMEOUT_MS) timer = setTimeout(onChange, delay);
      }
      restartTimer();
      // Timers pause while the phone sleeps.
      const unsubscribe = appState.subscribe(() => {
        restartTimer();
        onChange();
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [instant, clock, appState],
  );

  return useSyncExternalStore(subscribe, () => instant <= clock.now());
}
