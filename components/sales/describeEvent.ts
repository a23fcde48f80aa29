import type { MarketEventRow } from '../../database/tables/markets';
import type { DateFormatter } from '../../utils/dateFormatter';
import { joinDetails } from '../../utils/text';

/** `Today · Corn Exchange`, or `Mar 21 – Mar 22 · Town Hall`. */
export function describeEvent(
  { date, endDate, venue }: MarketEventRow,
  { formatShortDate, formatRelativeDay }: DateFormatter,
): string {
  const days =
    endDate === null
      ? formatRelativeDay(date)
      : `${formatShortDate(date)} – ${formatShortDate(endDate)}`;
  return joinDetails([days, venue]);
}
