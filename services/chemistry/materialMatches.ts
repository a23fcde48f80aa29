import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { TableRow } from '../../database/schema';
import { nameSchema } from '../../domain/inputSchemas';
import {
  createMaterialKey,
  findAnalysis,
  type MaterialMatches,
} from '../../domain/materials/materialCatalog';
import { parseInput, requireRow } from '../errors/serviceError';
import type { ServiceContext } from '../serviceContext';

export interface MaterialMatchInput {
  material: string;
  /** Null removes the match, so that the built-in analysis applies again, if there is one. */
  analysisName: string | null;
}

export async function getMaterialMatches(executor: SqlExecutor): Promise<MaterialMatches> {
  const rows = await executor.queryAll<TableRow<'materialMatches'>>(
    sql`SELECT materialKey, analysisName FROM materialMatches`,
  );
  return Object.fromEntries(rows.map(row => [row.materialKey, row.analysisName]));
}

/** The match applies to every recipe that names the material. */
export async function setMaterialMatch(
  { database }: ServiceContext,
  { material, analysisName }: MaterialMatchInput,
): Promise<void> {
  const materialKey = createMaterialKey(parseInput(nameSchema, material));
  if (analysisName === null) {
    await database.execute(sql`DELETE FROM materialMatches WHERE materialKey = ${materialKey}`);
    return;
  }

  const analysis = requireRow(findAnalysis(analysisName), `analysisName ${analysisName}`);
  await database.execute(sql`
    INSERT OR REPLACE INTO materialMatches (materialKey, analysisName)
    VALUES (${materialKey}, ${analysis.name})`);
}
