import { z } from 'zod';
import type { LocalDate } from '../utils/localDate';
import {
  createOptionalAmountSchema,
  localDateSchema,
  nameSchema,
  optionalNameSchema,
} from './inputSchemas';
import type { MoneyFormat } from './money';

export const EVENT_STATUSES = ['planned', 'open', 'closed'] as const;

interface EventDates {
  date: LocalDate;
  /** Null for a one-day event. */
  endDate: LocalDate | null;
}

export interface EventValues<Amount = string> extends EventDates {
  name: string;
  venue: string;
  stallFee: Amount;
  openingFloat: Amount;
}

export function createEventSchema(
  format: MoneyFormat,
): z.ZodType<EventValues<number>, EventValues> {
  const amountOrZeroSchema = createOptionalAmountSchema(format).transform(amount => amount ?? 0);
  return z
    .object({
      name: nameSchema,
      date: localDateSchema,
      endDate: localDateSchema.nullable(),
      venue: optionalNameSchema,
      stallFee: amountOrZeroSchema,
      openingFloat: amountOrZeroSchema,
    })
    .refine(event => getLastDay(event) >= event.date, {
      error: 'EVENT_ENDS_BEFORE_START',
      path: ['endDate'],
    })
    .transform(event => (event.endDate === event.date ? { ...event, endDate: null } : event));
}

function getLastDay(event: EventDates): LocalDate {
  return event.endDate ?? event.date;
}

export type EventTiming = 'upcoming' | 'current' | 'past';

export function getEventTiming(event: EventDates, today: LocalDate): EventTiming {
  if (today < event.date) return 'upcoming';
  return today > getLastDay(event) ? 'past' : 'current';
}

/** Today, or the event's last day for a sale that is entered after it. */
export function getDefaultSaleDate(event: EventDates | undefined, today: LocalDate): LocalDate {
  return event && getEventTiming(event, today) === 'past' ? getLastDay(event) : today;
}

/** The event that is on `today` with all of `pieces` in its pending stock, if there is one. */
export function findDefaultSaleEvent<Event extends EventDates & { id: string }>(
  events: readonly Event[],
  pieces: readonly { pendingEventId: string | null }[],
  today: LocalDate,
): Event | undefined {
  return events.find(
    event =>
      getEventTiming(event, today) === 'current' &&
      pieces.every(piece => piece.pendingEventId === event.id),
  );
}
