import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { matchSalesFilter, type SalesFilter } from './salesFilter';

export type BestSellerKind = 'glazes' | 'clays';

export interface BestSeller {
  id: string;
  name: string;
  saleCount: number;
  revenue: number;
}

const MAX_BEST_SELLER_COUNT = 5;

/** Most pieces sold first. A sale counts once for each recipe on its piece, in any version. */
export function listBestSellers(
  executor: SqlExecutor,
  kind: BestSellerKind,
  filter: SalesFilter,
): Promise<BestSeller[]> {
  const isMatch = matchSalesFilter(filter);
  const totals = kind === 'glazes' ? selectGlazeTotals(isMatch) : selectClayTotals(isMatch);
  return executor.queryAll<BestSeller>(
    sql`${totals} ORDER BY saleCount DESC, revenue DESC, name LIMIT ${MAX_BEST_SELLER_COUNT}`,
  );
}

/** Totals each combination of layers first, which leaves few rows to join to their recipes. */
function selectGlazeTotals(isMatch: Sql): Sql {
  return sql`
    WITH combinations AS (
      SELECT
        (SELECT json_group_array(recipeVersionId) FROM pieceGlazes WHERE pieceId = sales.pieceId)
          AS versionIds,
        count(*) AS saleCount, sum(price) AS revenue
      FROM sales WHERE ${isMatch} GROUP BY versionIds)
    SELECT glazeRecipes.id, name, sum(saleCount) AS saleCount, sum(revenue) AS revenue
    FROM (
      SELECT DISTINCT versionIds, recipeId, saleCount, revenue
      FROM combinations, json_each(versionIds) AS layers
        JOIN recipeVersions ON recipeVersions.id = layers.value)
    JOIN glazeRecipes ON glazeRecipes.id = recipeId
    GROUP BY glazeRecipes.id`;
}

function selectClayTotals(isMatch: Sql): Sql {
  return sql`
    SELECT clayBodies.id, name, saleCount, revenue
    FROM (
      SELECT clayBodyId, count(*) AS saleCount, sum(sales.price) AS revenue
      FROM sales JOIN pieces ON pieces.id = sales.pieceId
      WHERE ${isMatch} GROUP BY clayBodyId)
    JOIN clayBodies ON clayBodies.id = clayBodyId`;
}
