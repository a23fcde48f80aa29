import sql from 'sql-template-tag';
import { z } from 'zod';
import type { SqlExecutor } from '../../database/database';
import { insertRows, selectValues } from '../../database/statements';
import { optionalNameSchema } from '../../domain/inputSchemas';
import { JOIN_RECIPE, LAYER_SEPARATOR, VERSION_LABEL } from './versionColumns';
import { assertVersionsExist } from './versionUsage';

export const glazeLayerSchema = z.object({
  recipeVersionId: z.string(),
  applicationNotes: optionalNameSchema,
});

/** In a list of layers, the first touches the clay. */
export type GlazeLayer = z.infer<typeof glazeLayerSchema>;

export interface PieceGlaze extends GlazeLayer {
  recipeId: string;
  /** Such as `Tenmoku v3`. */
  label: string;
}

const PIECE_GLAZE_TABLES = sql`
  pieceGlazes JOIN recipeVersions ON recipeVersions.id = pieceGlazes.recipeVersionId ${JOIN_RECIPE}`;

/** An expression over `pieces`: `Tenmoku v3 + Shino v1` in layer order, or null with no glaze. */
export const PIECE_GLAZE_NAMES = sql`(
  SELECT group_concat(${VERSION_LABEL}, ${LAYER_SEPARATOR} ORDER BY pieceGlazes.layer)
  FROM ${PIECE_GLAZE_TABLES} WHERE pieceGlazes.pieceId = pieces.id)`;

export function listPieceGlazes(executor: SqlExecutor, pieceId: string): Promise<PieceGlaze[]> {
  return executor.queryAll<PieceGlaze>(sql`
    SELECT recipeVersionId, applicationNotes, recipeId, ${VERSION_LABEL} AS label
    FROM ${PIECE_GLAZE_TABLES} WHERE pieceId = ${pieceId} ORDER BY layer`);
}

/** Gives each piece exactly `layers`. A draft's rows lock their versions, as a saved piece's do. */
export async function replacePieceGlazes(
  transaction: SqlExecutor,
  pieceIds: readonly string[],
  layers: readonly GlazeLayer[],
): Promise<void> {
  await assertVersionsExist(
    transaction,
    layers.map(layer => layer.recipeVersionId),
  );
  await transaction.execute(
    sql`DELETE FROM pieceGlazes WHERE pieceId IN ${selectValues(pieceIds)}`,
  );
  const rows = pieceIds.flatMap(pieceId =>
    layers.map((layer, index) => ({ ...layer, pieceId, layer: index + 1 })),
  );
  await insertRows(transaction, 'pieceGlazes', rows);
}
