import sql, { type Sql } from 'sql-template-tag';
import type { EventStockRow } from '../../database/tables/markets';
import { IS_UNSOLD } from '../pieces/pieceColumns';
import { matchStageKind } from '../stages/stageQueries';

// Each of these is a condition on `pieces`.

const IS_FINISHED_AND_UNSOLD = sql`pieces.isDraft = 0 AND ${matchStageKind('finished')} AND ${IS_UNSOLD}`;

const IS_NOT_PENDING = sql`NOT EXISTS (
  SELECT 1 FROM eventStock WHERE pieceId = pieces.id AND outcome = 'pending')`;

/** Holds for the pieces that can join an event's stock. */
export const IS_AVAILABLE = sql`${IS_FINISHED_AND_UNSOLD} AND ${IS_NOT_PENDING}`;

export function matchStock(eventId: string, outcome: EventStockRow['outcome']): Sql {
  return sql`pieces.id IN (
    SELECT pieceId FROM eventStock WHERE eventId = ${eventId} AND outcome = ${outcome})`;
}

/** Holds for available pieces, and for the event's own pending or returned stock that is intact. */
export function matchSellable(eventId: string): Sql {
  return sql`${IS_FINISHED_AND_UNSOLD} AND (${IS_NOT_PENDING}
    OR EXISTS (SELECT 1 FROM eventStock WHERE eventId = ${eventId} AND pieceId = pieces.id))`;
}
