import type { Mutex } from 'async-mutex';
import type { Database } from '../database/database';
import type { Platform } from '../platform/platform';

/** The first parameter of every use case. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  /** Held by backup, restore, recovery copies and photo cleanup, so that one runs at a time. */
  fileMutex: Mutex;
  /** Held while scheduled reminders are reconciled with the database. */
  reminderMutex: Mutex;
}
