import sql, { raw, type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countRows } from '../../database/statements';

/** The column of `pieces` by which a list is ordered and paged. */
export type PageKey = 'serialNumber' | 'groupNumber';

/** With fewer links than this, reading them all is cheaper than walking the list to find them. */
const MIN_COMMON_LINK_COUNT = 100;

/**
 * A condition on `pieces` for a paged list. `links` is a table that has a `pieceId`, with its WHERE
 * clause. SQLite has no statistics to tell a common tag or glaze from a rare one, so this counts.
 */
export async function matchLinksForPage(
  executor: SqlExecutor,
  links: Sql,
  pageKey: PageKey,
): Promise<Sql> {
  const hasLink = sql`(SELECT 1 FROM ${links} AND pieceId = pieces.id) IS NOT NULL`;
  const linkCount = await countRows(
    executor,
    sql`(SELECT 1 FROM ${links} LIMIT ${MIN_COMMON_LINK_COUNT})`,
  );
  if (linkCount === MIN_COMMON_LINK_COUNT) return hasLink;

  return sql`${hasLink} AND pieces.${raw(pageKey)} IN (
    SELECT ${raw(pageKey)} FROM pieces WHERE id IN (SELECT pieceId FROM ${links}))`;
}
