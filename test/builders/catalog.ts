import sql from 'sql-template-tag';
import { insertRows } from '../../database/statements';
import { createCatalogItem, type CatalogKind } from '../../services/catalog/catalogItems';
import type { ServiceContext } from '../../services/serviceContext';

/** Returns the clay body's id. */
export async function insertClayBody(
  context: ServiceContext,
  name: string,
  coneRange: string,
): Promise<string> {
  const { id } = await createCatalogItem(context, { kind: 'clayBodies', name });
  await context.database.execute(
    sql`UPDATE clayBodies SET coneRange = ${coneRange} WHERE id = ${id}`,
  );
  return id;
}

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

export async function listTagNames(
  { database }: ServiceContext,
  pieceId: string,
): Promise<string[]> {
  const rows = await database.queryAll<{ name: string }>(sql`
    SELECT name FROM tags JOIN pieceTags ON tagId = id WHERE pieceId = ${pieceId} ORDER BY name`);
  return rows.map(row => row.name);
}
