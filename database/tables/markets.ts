import { z } from 'zod';
import { EVENT_STATUSES } from '../../domain/marketEvents';
import { PAYMENT_METHODS } from '../../domain/sales';
import { amountColumn, idColumn, instantColumn, localDateColumn } from './columns';

export const marketEventRowSchema = z.strictObject({
  id: idColumn,
  name: z.string(),
  date: localDateColumn,
  endDate: localDateColumn.nullable(),
  venue: z.string(),
  stallFee: amountColumn,
  openingFloat: amountColumn,
  status: z.enum(EVENT_STATUSES),
  countedCash: amountColumn.nullable(),
  cardTotal: amountColumn.nullable(),
  closedAt: instantColumn.nullable(),
});
export type MarketEventRow = z.infer<typeof marketEventRowSchema>;

export const eventStockRowSchema = z.strictObject({
  eventId: idColumn,
  pieceId: idColumn,
  outcome: z.enum(['pending', 'sold', 'returned']),
  packedAt: instantColumn.nullable(),
});
export type EventStockRow = z.infer<typeof eventStockRowSchema>;

export const saleRowSchema = z.strictObject({
  id: idColumn,
  eventId: idColumn.nullable(),
  pieceId: idColumn.nullable(),
  basketId: idColumn.nullable(),
  description: z.string(),
  price: amountColumn,
  method: z.enum(PAYMENT_METHODS),
  previousStageId: idColumn.nullable(),
  occurredAt: instantColumn,
  localDate: localDateColumn,
});
export type SaleRow = z.infer<typeof saleRowSchema>;

export const MARKET_STATEMENTS = [
  `CREATE TABLE marketEvents (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    date TEXT NOT NULL,
    endDate TEXT CHECK (endDate >= date),
    venue TEXT NOT NULL,
    stallFee INTEGER NOT NULL CHECK (stallFee >= 0),
    openingFloat INTEGER NOT NULL CHECK (openingFloat >= 0),
    status TEXT NOT NULL CHECK (status IN ('planned', 'open', 'closed')),
    countedCash INTEGER CHECK (countedCash >= 0),
    cardTotal INTEGER CHECK (cardTotal >= 0),
    closedAt INTEGER
  ) STRICT`,
  `CREATE INDEX closedEventsByDate ON marketEvents (date, id) WHERE status = 'closed'`,
  `CREATE INDEX unclosedEventsByDate ON marketEvents (date, name) WHERE status <> 'closed'`,
  `CREATE TABLE eventStock (
    eventId TEXT NOT NULL REFERENCES marketEvents (id) ON DELETE CASCADE,
    pieceId TEXT NOT NULL REFERENCES pieces (id) ON DELETE CASCADE,
    outcome TEXT NOT NULL CHECK (outcome IN ('pending', 'sold', 'returned')),
    packedAt INTEGER,
    PRIMARY KEY (eventId, pieceId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX eventStockByPiece ON eventStock (pieceId)`,
  `CREATE UNIQUE INDEX onePendingEventPerPiece ON eventStock (pieceId) WHERE outcome = 'pending'`,
  `CREATE TABLE sales (
    id TEXT PRIMARY KEY,
    eventId TEXT REFERENCES marketEvents (id) ON DELETE SET NULL,
    pieceId TEXT UNIQUE REFERENCES pieces (id) ON DELETE SET NULL,
    basketId TEXT,
    description TEXT NOT NULL,
    price INTEGER NOT NULL CHECK (price >= 0),
    method TEXT NOT NULL CHECK (method IN ('cash', 'card', 'other')),
    previousStageId TEXT REFERENCES stages (id) ON DELETE SET NULL,
    occurredAt INTEGER NOT NULL,
    localDate TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX salesByEvent ON sales (eventId, localDate, occurredAt)`,
  `CREATE INDEX salesByDate ON sales (localDate, occurredAt)`,
  `CREATE INDEX salesByPreviousStage ON sales (previousStageId)`,
  `CREATE INDEX salesByBasket ON sales (basketId)`,
];
