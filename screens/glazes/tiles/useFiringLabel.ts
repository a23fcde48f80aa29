import { useDateFormatter } from '../../../contexts/TodayContext';
import { describeFiring } from '../../../domain/firings';
import { useFiringQuery } from '../../../hooks/firings/useFiringQueries';

/** The firing's type and cone above its date, or undefined while it is absent or loading. */
export function useFiringLabel(firingId: string | null): string | undefined {
  const firing = useFiringQuery(firingId).data;
  const { formatDate } = useDateFormatter();
  return firing && `${describeFiring(firing)}\n${formatDate(firing.date)}`;
}
