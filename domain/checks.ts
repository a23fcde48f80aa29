import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';
import { optionalNameSchema } from './inputSchemas';

export const checkInputSchema = z.object({
  title: optionalNameSchema.min(1, 'CHECK_TITLE_REQUIRED'),
  dueAt: z.int('DATE_INVALID'),
  pieceId: z.string().nullable(),
  hasReminder: z.boolean(),
});
export type CheckInput = z.infer<typeof checkInputSchema>;

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;

function getLocalTime(now: number, dayOffset: number, hour: number): number {
  return setHours(startOfDay(addDays(now, dayOffset)), hour).getTime();
}

function getTimeAfterHours(now: number, hourCount: number): number {
  return startOfMinute(addHours(now, hourCount)).getTime();
}

export function getDefaultDueTime(now: number): number {
  return getLocalTime(now, 1, MORNING_HOUR);
}

/** One-tap due times that are still ahead of `now`, soonest first. */
export function listDueTimeChoices(now: number): { label: string; dueAt: number }[] {
  return [
    { label: 'In 1 hour', dueAt: getTimeAfterHours(now, 1) },
    { label: 'In 4 hours', dueAt: getTimeAfterHours(now, 4) },
    { label: 'This evening', dueAt: getLocalTime(now, 0, EVENING_HOUR) },
    { label: 'Tomorrow morning', dueAt: getDefaultDueTime(now) },
    { label: 'In 2 days', dueAt: getLocalTime(now, 2, MORNING_HOUR) },
    { label: 'In a week', dueAt: getLocalTime(now, 7, MORNING_HOUR) },
  ]
    .filter(choice => choice.dueAt > now)
    .sort((first, second) => first.dueAt - second.dueAt);
}

/** The instant at the local hour and minute of `time` on the calendar day of `date`. */
export function combineDateAndTime(date: Date, time: Date): number {
  return new Date(date).setHours(time.getHours(), time.getMinutes(), 0, 0);
}
