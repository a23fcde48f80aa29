import { addDays } from 'date-fns/addDays';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { createDateFormatter, type DateFormatter } from '../utils/dateFormatter';
import { parseLocalDate, toLocalDate, type LocalDate } from '../utils/localDate';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<LocalDate | null>(null);

/** Keeps the current calendar day, which changes at midnight and on return to the foreground. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, appState } = usePlatform();
  const [today, setToday] = useState(() => toLocalDate(clock.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      const midnight = addDays(parseLocalDate(toLocalDate(clock.now())), 1);
      timer = setTimeout(refreshToday, midnight.getTime() - clock.now());
    }
    function refreshToday(): void {
      clearTimeout(timer);
      setToday(toLocalDate(clock.now()));
      scheduleRefresh();
    }
    scheduleRefresh();
    const unsubscribe = appState.subscribe(refreshToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, appState]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}

export function useDateFormatter(): DateFormatter {
  const { locale } = usePlatform();
  const today = useToday();
  return useMemo(() => createDateFormatter(locale, today), [locale, today]);
}
