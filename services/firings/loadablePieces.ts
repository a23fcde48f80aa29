import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { selectValues } from '../../database/statements';
import { WAITING_ROLES, type FiringType } from '../../domain/firings';
import { FIRING_ROLES, type FiringRole } from '../../domain/stages';
import type { Page } from '../page';
import { listPieceIdsWhere } from '../pieces/listPieces';
import { matchPieceFilter } from '../pieces/pieceFilter';
import { listPieceGroupPage, listPieceGroups, type PieceGroup } from '../pieces/pieceGroups';

export interface LoadablePiecesFilter {
  /** Null for a firing that is not saved yet. */
  firingId: string | null;
  /** An unloaded firing is offered only `includedIds`. */
  isUnloaded: boolean;
  /** Offered whatever their stage, so that they can be taken out. */
  includedIds: readonly string[];
  searchText: string;
}

/** Holds for saved pieces in a stage with one of `roles` that are in no other loaded firing. */
function matchLoadable(roles: readonly FiringRole[], firingId: string | null): Sql {
  return sql`
    pieces.isDraft = 0
    AND pieces.stageId IN (SELECT id FROM stages WHERE firingRole IN ${selectValues(roles)})
    AND NOT EXISTS (
      SELECT 1 FROM firingPieces
      WHERE pieceId = pieces.id AND outcome IS NULL AND firingId IS NOT ${firingId})`;
}

/** Dry, bisqued and glazed pieces, newest first. */
export function listLoadableGroups(
  executor: SqlExecutor,
  { firingId, isUnloaded, includedIds, searchText }: LoadablePiecesFilter,
  cursor: number | null,
): Promise<Page<PieceGroup>> {
  const roles = isUnloaded ? [] : FIRING_ROLES;
  const isIncluded = sql`pieces.id IN ${selectValues(includedIds)}`;
  const condition = sql`
    ((${matchLoadable(roles, firingId)}) OR ${isIncluded}) AND ${matchPieceFilter({ searchText })}`;
  const stageCondition = sql`
    firingRole IN ${selectValues(roles)} OR stages.id IN (SELECT stageId FROM pieces WHERE ${isIncluded})`;
  return listPieceGroupPage(executor, condition, cursor, stageCondition);
}

/** What "Add all" loads: dry pieces for a bisque, and glazed pieces for a glaze firing. */
export async function listWaitingPieceIds(
  executor: SqlExecutor,
  { type, firingId }: { type: FiringType; firingId: string | null },
): Promise<string[]> {
  const role = WAITING_ROLES[type];
  if (role === null) return [];
  return listPieceIdsWhere(executor, matchLoadable([role], firingId));
}

export function listGroupsOfPieces(
  executor: SqlExecutor,
  pieceIds: readonly string[],
): Promise<PieceGroup[]> {
  return listPieceGroups(executor, sql`pieces.id IN ${selectValues(pieceIds)}`);
}
