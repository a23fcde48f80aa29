import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useToday } from '../../contexts/TodayContext';
import { getTodayOverview, type TodayOverview } from '../../services/today/getTodayOverview';
import { refreshQueries } from '../queryClient';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

/** A new day refreshes every query, because others on Today depend on the date as well. */
export function useTodayQuery(): QueryState<TodayOverview> {
  const today = useToday();
  const queryClient = useQueryClient();
  const loadedDay = useRef(today);

  useEffect(() => {
    if (loadedDay.current !== today) void refreshQueries(queryClient);
    loadedDay.current = today;
  }, [today, queryClient]);

  return useServiceQuery(['today', today], ({ database }) => getTodayOverview(database, today), {
    keepsPreviousData: true,
  });
}
