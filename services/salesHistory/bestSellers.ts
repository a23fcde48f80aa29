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

function selectGlazeTotals(isMatch: Sql): Sql {
  return sql`
    SELECT glazeRecipes.id, name, saleCount, revenue
    FROM (
      SELECT recipeId, count(*) AS saleCount, sum(price) AS revenue
      FROM (
        SELECT DISTINCT sales.rowid, recipeId, price FROM sales
          JOIN pieceGlazes ON pieceGlazes.pieceId = sales.pieceId
          JOIN recipeVersions ON recipeVersions.id = recipeVersionId
        WHERE ${isMatch})
      GROUP BY recipeId)
    JOIN glazeRecipes ON glazeRecipes.id = recipeId`;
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
