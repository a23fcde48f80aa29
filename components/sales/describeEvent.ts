import type { MarketEventRow } from '../../database/tables/markets';
import type { DateFormatter } from '../../utils/dateFormatter';
import { joinDetails } from '../../utils/text';

/** `Today · Corn Exchange`, or `March 21 – March 22 · Town Hall`. */
export function describeEvent(
  { date, endDate, venue }: MarketEventRow,
  { formatDate, formatRelativeDay }: DateFormatter,
): string {
  const days =
    endDate === null ? formatRelativeDay(date) : `${formatDate(date)} – ${formatDate(endDate)}`;
  return joinDetails([days, venue]);
}
