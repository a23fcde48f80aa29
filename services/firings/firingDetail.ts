import type { SqlExecutor } from '../../database/database';
import type { FiringInput, ResultsByPieceId } from '../../domain/firings';
import { toLocalDate } from '../../utils/localDate';
import type { PieceGroup } from '../pieces/pieceGroups';
import type { ServiceContext } from '../serviceContext';
import { listStages } from '../stages/stageQueries';
import { listConeWarnings, type ConeWarning } from './coneWarnings';
import { listFiringPieceIds, listFiringPieces } from './firingPieces';
import { getFiring, type FiringSummary } from './listFirings';
import { listGroupsOfPieces, listWaitingPieceIds } from './loadablePieces';

export interface FiringDetail {
  firing: FiringSummary;
  groups: PieceGroup[];
  /** Empty until the firing is unloaded. */
  results: ResultsByPieceId;
  /** Empty once the firing is unloaded. */
  warnings: ConeWarning[];
}

export interface FiringEditorState {
  values: FiringInput;
  isUnloaded: boolean;
}

export async function getFiringDetail(
  executor: SqlExecutor,
  firingId: string,
): Promise<FiringDetail> {
  const firing = await getFiring(executor, firingId);
  const rows = await listFiringPieces(executor, firingId);
  const pieceIds = rows.map(row => row.pieceId);
  const results: ResultsByPieceId = {};
  for (const { pieceId, outcome, failureReason } of rows) {
    if (outcome !== null) results[pieceId] = { outcome, failureReason };
  }
  return {
    firing,
    groups: await listGroupsOfPieces(executor, pieceIds),
    results,
    warnings:
      firing.unloadedAt === null ? await listConeWarnings(executor, { ...firing, pieceIds }) : [],
  };
}

/** A saved firing's fields, or those of a new one that holds `pieceIds`. */
export async function getFiringEditorState(
  { database, platform }: ServiceContext,
  { firingId, pieceIds = [] }: { firingId?: string; pieceIds?: string[] },
): Promise<FiringEditorState> {
  if (firingId === undefined) {
    const date = toLocalDate(platform.clock.now());
    const type = await suggestFiringType(database, pieceIds);
    return {
      values: { date, type, cone: '', atmosphere: '', notes: '', pieceIds },
      isUnloaded: false,
    };
  }
  const { date, type, cone, atmosphere, notes, unloadedAt } = await getFiring(database, firingId);
  const linkedIds = await listFiringPieceIds(database, firingId);
  return {
    values: { date, type, cone, atmosphere: atmosphere ?? '', notes, pieceIds: linkedIds },
    isUnloaded: unloadedAt !== null,
  };
}

/** Follows the given pieces, or with none, the type for which more pieces are waiting. */
async function suggestFiringType(
  executor: SqlExecutor,
  pieceIds: string[],
): Promise<'bisque' | 'glaze'> {
  const [group] = await listGroupsOfPieces(executor, pieceIds);
  if (group) {
    const stage = (await listStages(executor)).find(({ id }) => id === group.stageId);
    return stage?.firingRole === 'bisqued' || stage?.firingRole === 'glazed' ? 'glaze' : 'bisque';
  }
  const dryIds = await listWaitingPieceIds(executor, { type: 'bisque', firingId: null });
  const glazedIds = await listWaitingPieceIds(executor, { type: 'glaze', firingId: null });
  return glazedIds.length > dryIds.length ? 'glaze' : 'bisque';
}
