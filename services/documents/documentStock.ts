import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { MarketEventRow } from '../../database/tables/markets';
import { JOIN_RECIPE, LAYER_SEPARATOR } from '../glazes/versionColumns';
import { getEvent } from '../markets/eventQueries';
import { COVER_FILE_NAME } from '../pieces/pieceColumns';

export interface DocumentPiece {
  serialNumber: number;
  name: string;
  price: number | null;
  clayName: string | null;
  /** Without version numbers, which mean nothing to a customer. */
  glazeNames: string | null;
  locationName: string | null;
  coverFileName: string | null;
  isPacked: 0 | 1;
}

export interface DocumentStock {
  event: MarketEventRow;
  /** The pending stock, in serial number order. */
  pieces: DocumentPiece[];
}

export async function getDocumentStock(
  executor: SqlExecutor,
  eventId: string,
): Promise<DocumentStock> {
  const event = await getEvent(executor, eventId);
  const pieces = await executor.queryAll<DocumentPiece>(sql`
    SELECT
      serialNumber, pieces.name, price, clayBodies.name AS clayName,
      (SELECT group_concat(glazeRecipes.name, ${LAYER_SEPARATOR} ORDER BY layer)
        FROM pieceGlazes JOIN recipeVersions ON recipeVersions.id = recipeVersionId ${JOIN_RECIPE}
        WHERE pieceGlazes.pieceId = pieces.id) AS glazeNames,
      locations.name AS locationName, ${COVER_FILE_NAME} AS coverFileName,
      packedAt IS NOT NULL AS isPacked
    FROM eventStock
      JOIN pieces ON pieces.id = eventStock.pieceId
      LEFT JOIN clayBodies ON clayBodies.id = clayBodyId
      LEFT JOIN locations ON locations.id = locationId
    WHERE eventId = ${eventId} AND outcome = 'pending' ORDER BY serialNumber`);
  return { event, pieces };
}
