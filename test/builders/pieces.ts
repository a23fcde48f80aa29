import sql from 'sql-template-tag';
import { insertRows } from '../../database/statements';
import type { JournalEntryRow, PieceRow } from '../../database/tables/pieces';
import { requireRow } from '../../services/errors/serviceError';
import { createPieceSearchText } from '../../services/pieces/pieceFilter';
import type { ServiceContext } from '../../services/serviceContext';
import { getSettings } from '../../services/settings/getSettings';
import { movePieces, type StageMove } from '../../services/stages/stageMoves';
import { listStages } from '../../services/stages/stageQueries';

type PieceOverrides = Partial<PieceRow> & { stageName?: string };

export async function getStageId(context: ServiceContext, stageName: string): Promise<string> {
  const stages = await listStages(context.database);
  const stage = stages.find(({ name }) => name === stageName);
  return requireRow(stage, `stageName ${stageName}`).id;
}

export async function getStageName(context: ServiceContext, pieceId: string): Promise<string> {
  const row = await context.database.queryFirst<{ name: string }>(
    sql`SELECT stages.name FROM pieces JOIN stages ON stages.id = stageId WHERE pieces.id = ${pieceId}`,
  );
  return requireRow(row, `pieceId ${pieceId}`).name;
}

/** Inserts `pieceCount` identical saved pieces, as one batch if there are several. Returns their ids. */
export async function insertBatch(
  context: ServiceContext,
  pieceCount: number,
  { stageName = 'Idea', name = 'Mug', notes = '', ...overrides }: PieceOverrides = {},
): Promise<string[]> {
  const { database, platform } = context;
  const stageId = await getStageId(context, stageName);
  const firstSerialNumber = (await getSettings(database)).lastSerialNumber + 1;
  const now = platform.clock.now();
  const rows = Array.from({ length: pieceCount }, (_, index): PieceRow => ({
    id: platform.createId(),
    serialNumber: firstSerialNumber + index,
    batchId: pieceCount > 1 ? firstSerialNumber : null,
    name,
    notes,
    searchText: createPieceSearchText({ name, notes }),
    stageId,
    stageChangedAt: now,
    clayBodyId: null,
    locationId: null,
    price: null,
    coverPhotoId: null,
    isDraft: 0,
    sourcePieceId: null,
    draftValuesJson: null,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  }));
  await insertRows(database, 'pieces', rows);
  await database.execute(
    sql`UPDATE settings SET lastSerialNumber = lastSerialNumber + ${pieceCount}`,
  );
  return rows.map(row => row.id);
}

/** Inserts one saved piece and returns its id. */
export async function insertPiece(
  context: ServiceContext,
  overrides: PieceOverrides = {},
): Promise<string> {
  const [pieceId] = await insertBatch(context, 1, overrides);
  return requireRow(pieceId, 'inserted piece');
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
