import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { selectValues } from '../../database/statements';
import { isCoolerThan, isHotterThan, parseConeRange } from '../../domain/cones';
import type { FiringInput } from '../../domain/firings';

/** A clay body or a glaze in the load. */
interface RatedMaterial {
  kind: 'clay' | 'glaze';
  name: string;
  coneRange: string | null;
  pieceCount: number;
}

export interface ConeWarning extends RatedMaterial {
  problem: 'tooHot' | 'tooCool';
}

export type FiringLoad = Pick<FiringInput, 'type' | 'cone' | 'pieceIds'>;

/**
 * Clay is at risk only above its range, since every bisque is below it. A glaze is checked in both
 * directions, and only in a glaze firing. A cone or a range that is not recognized checks nothing.
 */
export async function listConeWarnings(
  executor: SqlExecutor,
  { type, cone, pieceIds }: FiringLoad,
): Promise<ConeWarning[]> {
  const firingRange = parseConeRange(cone);
  if (!firingRange) return [];

  const materials = await listRatedMaterials(executor, pieceIds);
  return materials.flatMap((material): ConeWarning[] => {
    const range = parseConeRange(material.coneRange);
    const isGlaze = material.kind === 'glaze';
    if (!range || (isGlaze && type !== 'glaze')) return [];
    if (isHotterThan(firingRange, range)) return [{ ...material, problem: 'tooHot' }];
    if (isGlaze && isCoolerThan(firingRange, range)) return [{ ...material, problem: 'tooCool' }];
    return [];
  });
}

function listRatedMaterials(executor: SqlExecutor, pieceIds: string[]): Promise<RatedMaterial[]> {
  return executor.queryAll<RatedMaterial>(sql`
    SELECT 'clay' AS kind, clayBodies.name AS name, coneRange, count(*) AS pieceCount
    FROM pieces JOIN clayBodies ON clayBodies.id = clayBodyId
    WHERE pieces.id IN ${selectValues(pieceIds)}
    GROUP BY clayBodies.id
    UNION ALL
    SELECT 'glaze', glazeRecipes.name, coneRange, count(DISTINCT pieceId)
    FROM pieceGlazes
      JOIN recipeVersions ON recipeVersions.id = recipeVersionId
      JOIN glazeRecipes ON glazeRecipes.id = recipeId
    WHERE pieceId IN ${selectValues(pieceIds)}
    GROUP BY glazeRecipes.id
    ORDER BY kind, name`);
}
