import pluralize from 'pluralize';
import type { EventTotal } from '../../services/salesHistory/salesSummary';
import type { DateFormatter } from '../../utils/dateFormatter';
import { joinDetails } from '../../utils/text';

export function getEventTotalName(total: EventTotal): string {
  return total.name ?? 'No event';
}

/** The date tells apart the events of a market that recurs under one name. */
export function describeEventTotal(total: EventTotal, { formatDate }: DateFormatter): string {
  return joinDetails([
    total.date !== null && formatDate(total.date),
    pluralize('sale', total.saleCount, true),
  ]);
}
