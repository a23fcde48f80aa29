import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { JOIN_RECIPE } from '../glazes/versionColumns';
import { matchSalesFilter, type SalesFilter } from './salesFilter';

export type BestSellerKind = 'glazes' | 'clays';

export interface BestSeller {
  id: string;
  name: string;
  saleCount: number;
  revenue: number;
}

const MAX_BEST_SELLER_COUNT = 5;

/** A condition on `pieceGlazes`: no lower layer of the piece uses the same recipe. */
const IS_FIRST_LAYER_OF_RECIPE = sql`(pieceGlazes.layer = 1 OR NOT EXISTS (
  SELECT 1 FROM pieceGlazes AS earlier
    CROSS JOIN recipeVersions ON recipeVersions.id = earlier.recipeVersionId
  WHERE earlier.pieceId = pieceGlazes.pieceId AND earlier.layer < pieceGlazes.layer
    AND recipeId = (SELECT recipeId FROM recipeVersions WHERE id = pieceGlazes.recipeVersionId)))`;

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

/** Totals each version first, which leaves few rows to join to their recipes. */
function selectGlazeTotals(isMatch: Sql): Sql {
  // CROSS JOIN makes the planner start from the sales, which the filter narrows.
  return sql`
    SELECT glazeRecipes.id, name, sum(saleCount) AS saleCount, sum(revenue) AS revenue
    FROM (
      SELECT recipeVersionId, count(*) AS saleCount, sum(price) AS revenue
      FROM sales CROSS JOIN pieceGlazes ON pieceGlazes.pieceId = sales.pieceId
      WHERE ${isMatch} AND ${IS_FIRST_LAYER_OF_RECIPE} GROUP BY recipeVersionId)
    JOIN recipeVersions ON recipeVersions.id = recipeVersionId ${JOIN_RECIPE}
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
