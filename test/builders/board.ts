import sql from 'sql-template-tag';
import { insertRows } from '../../database/statements';
import type { JournalEntryRow, PieceRow } from '../../database/tables/pieces';
import { createCatalogItem, type CatalogKind } from '../../services/catalog/catalogItems';
import { requireRow } from '../../services/errors/serviceError';
import type { ServiceContext } from '../../services/serviceContext';
import { movePieces, type StageMove } from '../../services/stages/stageMoves';
import { insertEvent } from './markets';
import { getStageId, insertPiece } from './pieces';

export async function insertCatalogItem(
  context: ServiceContext,
  kind: CatalogKind,
  name: string,
): Promise<string> {
  return (await createCatalogItem(context, { kind, name })).id;
}

/** Puts the tag called `name` on each piece, and returns the tag's id. */
export async function tagPieces(
  context: ServiceContext,
  pieceIds: string[],
  name: string,
): Promise<string> {
  const tagId = await insertCatalogItem(context, 'tags', name);
  await insertRows(
    context.database,
    'pieceTags',
    pieceIds.map(pieceId => ({ pieceId, tagId })),
  );
  return tagId;
}

export function insertDraftRow(context: ServiceContext): Promise<string> {
  return insertPiece(context, { isDraft: 1, serialNumber: null });
}

export async function moveToStageNamed(
  context: ServiceContext,
  pieceIds: string[],
  stageName: string,
): Promise<StageMove> {
  return movePieces(context, { pieceIds, stageId: await getStageId(context, stageName) });
}

export async function getPieceRow(
  { database }: ServiceContext,
  pieceId: string,
): Promise<PieceRow> {
  const row = await database.queryFirst<PieceRow>(sql`SELECT * FROM pieces WHERE id = ${pieceId}`);
  return requireRow(row, `pieceId ${pieceId}`);
}

export function listJournalRows(
  { database }: ServiceContext,
  pieceId: string,
): Promise<JournalEntryRow[]> {
  return database.queryAll(
    sql`SELECT * FROM journalEntries WHERE pieceId = ${pieceId} ORDER BY rowid`,
  );
}

export async function listTagNames(
  { database }: ServiceContext,
  pieceId: string,
): Promise<string[]> {
  const rows = await database.queryAll<{ name: string }>(sql`
    SELECT name FROM tags JOIN pieceTags ON tagId = id WHERE pieceId = ${pieceId} ORDER BY name`);
  return rows.map(row => row.name);
}

export function insertSaleRow(
  { database, platform }: ServiceContext,
  pieceId: string,
): Promise<void> {
  return database.execute(sql`
    INSERT INTO sales (id, pieceId, description, price, method, occurredAt, localDate)
    VALUES (${platform.createId()}, ${pieceId}, 'Mug', 3800, 'cash', 0, '2026-03-10')`);
}

/** Makes the piece pending stock at a new planned event, and returns the event's id. */
export async function insertPendingStock(
  context: ServiceContext,
  pieceId: string,
): Promise<string> {
  const eventId = await insertEvent(context);
  await context.database.execute(
    sql`INSERT INTO eventStock (eventId, pieceId, outcome) VALUES (${eventId}, ${pieceId}, 'pending')`,
  );
  return eventId;
}
