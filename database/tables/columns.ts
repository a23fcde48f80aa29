import { z } from 'zod';

export const idColumn = z.string().min(1);
/** Epoch milliseconds. */
export const instantColumn = z.int();
/** `YYYY-MM-DD`. */
export const localDateColumn = z.iso.date();
/** Minor units of `settings.currency`. */
export const amountColumn = z.int().nonnegative();
export const flagColumn = z.literal([0, 1]);
/** A base name with no directory part. */
export const fileNameColumn = z.string().regex(/^\w[\w.-]*$/);
