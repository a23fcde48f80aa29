import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countRows } from '../../database/statements';
import type { Page } from '../page';
import { listPieceIdsWhere } from '../pieces/listPieces';
import { COVER_FILE_NAME, IS_UNSOLD } from '../pieces/pieceColumns';
import { matchPieceFilter, matchPieceFilterForPage, type PieceFilter } from '../pieces/pieceFilter';
import { listPieceGroupPage, listPieceGroups, type PieceGroup } from '../pieces/pieceGroups';
import { IS_AVAILABLE, matchSellable, matchStock } from './stockConditions';

const MAX_COVER_COUNT = 5;
const IS_FINISHED_STAGE = sql`stages.kind = 'finished'`;

export interface EventStock {
  pending: PieceGroup[];
  sold: PieceGroup[];
  returned: PieceGroup[];
  packedPieceIds: string[];
}

export async function getEventStock(executor: SqlExecutor, eventId: string): Promise<EventStock> {
  const packedRows = await executor.queryAll<{ pieceId: string }>(sql`
    SELECT pieceId FROM eventStock
    WHERE eventId = ${eventId} AND outcome = 'pending' AND packedAt IS NOT NULL`);
  return {
    pending: await listPieceGroups(executor, matchStock(eventId, 'pending')),
    sold: await listPieceGroups(executor, matchStock(eventId, 'sold')),
    returned: await listPieceGroups(executor, matchStock(eventId, 'returned')),
    packedPieceIds: packedRows.map(row => row.pieceId),
  };
}

export type UnsoldStock = Pick<EventStock, 'pending' | 'returned'>;

/** Leaves out returned pieces that have since been sold elsewhere. */
export async function getUnsoldStock(executor: SqlExecutor, eventId: string): Promise<UnsoldStock> {
  const isReturned = matchStock(eventId, 'returned');
  return {
    pending: await listPieceGroups(executor, matchStock(eventId, 'pending')),
    returned: await listPieceGroups(executor, sql`${isReturned} AND ${IS_UNSOLD}`),
  };
}

export interface SellableGroups {
  stock: PieceGroup[];
  /** For a search only: the first page of matches that can be sold but are not pending stock. */
  others: PieceGroup[];
}

export async function getSellableGroups(
  executor: SqlExecutor,
  { eventId, searchText }: { eventId: string; searchText: string },
): Promise<SellableGroups> {
  const isMatch = matchPieceFilter({ searchText });
  const isPending = matchStock(eventId, 'pending');
  const stock = await listPieceGroups(executor, sql`${isPending} AND ${isMatch}`);
  if (searchText.trim() === '') return { stock, others: [] };

  const isOther = sql`${matchSellable(eventId)} AND NOT ${isPending} AND ${isMatch}`;
  const otherPage = await listPieceGroupPage(executor, isOther, null, IS_FINISHED_STAGE);
  return { stock, others: otherPage.items };
}

export async function listAvailableGroups(
  executor: SqlExecutor,
  filter: PieceFilter,
  cursor: number | null,
): Promise<Page<PieceGroup>> {
  const isMatch = await matchPieceFilterForPage(executor, filter, 'groupNumber');
  return listPieceGroupPage(
    executor,
    sql`${isMatch} AND ${IS_AVAILABLE}`,
    cursor,
    IS_FINISHED_STAGE,
  );
}

export function countAvailablePieces(executor: SqlExecutor, filter: PieceFilter): Promise<number> {
  return countRows(executor, sql`pieces WHERE ${IS_AVAILABLE} AND ${matchPieceFilter(filter)}`);
}

export function listAvailablePieceIds(
  executor: SqlExecutor,
  filter: PieceFilter,
): Promise<string[]> {
  return listPieceIdsWhere(executor, sql`${IS_AVAILABLE} AND ${matchPieceFilter(filter)}`);
}

/** A few distinct cover photos of the pending stock, newest piece first. */
export async function listStockCoverFileNames(
  executor: SqlExecutor,
  eventId: string,
): Promise<string[]> {
  const rows = await executor.queryAll<{ fileName: string }>(sql`
    SELECT ${COVER_FILE_NAME} AS fileName FROM pieces
    WHERE ${matchStock(eventId, 'pending')} AND coverPhotoId IS NOT NULL
    GROUP BY 1 ORDER BY max(serialNumber) DESC LIMIT ${MAX_COVER_COUNT}`);
  return rows.map(row => row.fileName);
}
