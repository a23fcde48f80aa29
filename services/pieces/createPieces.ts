import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { insertRows } from '../../database/statements';
import { parseInput, requireRow } from '../errors/serviceError';
import { removeUnreferencedPhotoFiles } from '../photos/photoCleanup';
import type { ServiceContext } from '../serviceContext';
import { getMoneyFormat, getSettings } from '../settings/getSettings';
import { listStages } from '../stages/stageQueries';
import { createPieceRow, deleteDraftRow, replacePieceLists } from './pieceRecords';
import { createBlankPieceValues, createPieceSchema, type PieceValues } from './pieceValues';

/**
 * Saves `input.quantity` numbered pieces, consumes the draft `draftId`, and returns the new ids in
 * serial number order. An omitted field is blank, and an omitted stage is the first.
 */
export async function createPieces(
  context: ServiceContext,
  input: Partial<PieceValues>,
  draftId?: string,
): Promise<string[]> {
  const { database, platform } = context;
  const pieceIds = await database.runTransaction(async transaction => {
    const schema = createPieceSchema(await getMoneyFormat(transaction, platform.locale));
    const values = parseInput(schema, { ...(await getBlankPieceValues(transaction)), ...input });
    const firstSerialNumber = await reserveSerialNumbers(transaction, values.quantity);
    const now = platform.clock.now();
    const rows = Array.from({ length: values.quantity }, (_, index) => ({
      ...createPieceRow(platform.createId(), values, now),
      serialNumber: firstSerialNumber + index,
      batchId: values.quantity > 1 ? firstSerialNumber : null,
      price: values.price,
    }));
    const ids = rows.map(row => row.id);

    await insertRows(transaction, 'pieces', rows);
    await replacePieceLists(transaction, platform, ids, values);
    if (draftId !== undefined) await deleteDraftRow(transaction, draftId);
    return ids;
  });
  await removeUnreferencedPhotoFiles(context);
  return pieceIds;
}

export async function getBlankPieceValues(executor: SqlExecutor): Promise<PieceValues> {
  const [firstStage] = await listStages(executor);
  return createBlankPieceValues(requireRow(firstStage, 'the first stage').id);
}

/** Returns the first of `count` consecutive numbers. A number is never given out twice. */
async function reserveSerialNumbers(transaction: SqlExecutor, count: number): Promise<number> {
  const { lastSerialNumber } = await getSettings(transaction);
  await transaction.execute(
    sql`UPDATE settings SET lastSerialNumber = ${lastSerialNumber + count}`,
  );
  return lastSerialNumber + 1;
}
