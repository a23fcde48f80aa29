import { z } from 'zod';

export const idColumn = z.string().min(1);
/** Epoch milliseconds, within the years that every date formatter accepts. */
export const instantColumn = z.int().min(Date.UTC(1000, 0)).max(Date.UTC(9999, 0));
/** `YYYY-MM-DD`. */
export const localDateColumn = z.iso.date();
/** Minor units of `settings.currency`. */
export const amountColumn = z.int().nonnegative();
export const flagColumn = z.literal([0, 1]);
/** A base name with no directory part. */
export const fileNameColumn = z.string().regex(/^\w[\w.-]*$/);
