import sql, { raw, type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../serviceContext';
import { compareByName, type CatalogItem, type CatalogKind } from './catalogItems';

/** An item with the records that use it. Only a clay body has a cone range, notes and tiles. */
export interface CatalogEntry extends CatalogItem {
  coneRange: string | null;
  notes: string;
  pieceCount: number;
  tileCount: number;
}

const NO_CLAY_COLUMNS = sql`NULL AS coneRange, '' AS notes, 0 AS tileCount`;

// A draft has no serialNumber, so count(serialNumber) counts saved pieces from the index alone.
const COLUMNS_BY_KIND: Record<CatalogKind, Sql> = {
  clayBodies: sql`coneRange, notes,
    (SELECT count(*) FROM testTiles WHERE clayBodyId = item.id) AS tileCount,
    (SELECT count(serialNumber) FROM pieces WHERE clayBodyId = item.id) AS pieceCount`,
  locations: sql`${NO_CLAY_COLUMNS},
    (SELECT count(serialNumber) FROM pieces WHERE locationId = item.id) AS pieceCount`,
  tags: sql`${NO_CLAY_COLUMNS},
    (SELECT count(*) FROM pieceTags
      WHERE tagId = item.id AND pieceId NOT IN (SELECT id FROM pieces WHERE isDraft = 1)) AS pieceCount`,
};

export async function listCatalogEntries(
  { database }: ServiceContext,
  kind: CatalogKind,
): Promise<CatalogEntry[]> {
  const entries = await database.queryAll<CatalogEntry>(
    sql`SELECT id, name, ${COLUMNS_BY_KIND[kind]} FROM ${raw(kind)} AS item`,
  );
  return entries.sort(compareByName);
}
