import { useToday } from '../../contexts/TodayContext';
import { getTodayOverview, type TodayOverview } from '../../services/today/getTodayOverview';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

export function useTodayQuery(): QueryState<TodayOverview> {
  const today = useToday();
  return useServiceQuery(['today', today], ({ database }) => getTodayOverview(database, today), {
    keepsPreviousData: true,
  });
}
