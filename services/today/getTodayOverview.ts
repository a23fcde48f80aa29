import { addDays } from 'date-fns/addDays';
import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countRows, selectValues } from '../../database/statements';
import { parseLocalDate, type LocalDate } from '../../utils/localDate';
import { listOpenChecks, type CheckSummary } from '../checks/listChecks';
import { listLoadedFirings, type FiringSummary } from '../firings/listFirings';
import {
  listPieceGroups,
  selectNewestGroupsInStages,
  type PieceGroup,
} from '../pieces/pieceGroups';
import { matchStageKind } from '../stages/stageQueries';

const MAX_CHECKS_PER_PERIOD = 12;
const MAX_ACTIVE_BATCHES = 12;

/** The start of a list, and whether the list continues. */
export interface Excerpt<Item> {
  items: Item[];
  hasMore: boolean;
}

/** Every list is bounded, so the cost does not depend on the size of the studio. */
export interface TodayOverview {
  /** Due before today, then due today. Each has its own limit, so a backlog cannot hide today. */
  dueChecks: Excerpt<CheckSummary>;
  /** Due in the 7 calendar days after today. */
  upcomingChecks: Excerpt<CheckSummary>;
  /** The first open check after those 7 days. */
  laterCheck: CheckSummary | null;
  hasChecks: boolean;
  hasPieces: boolean;
  loadedFirings: FiringSummary[];
  activeGroups: Excerpt<PieceGroup>;
}

export async function getTodayOverview(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<TodayOverview> {
  const getDayStart = (dayOffset: number): number =>
    addDays(parseLocalDate(today), dayOffset).getTime();
  const earlierChecks = await listChecksBetween(executor, Number.MIN_SAFE_INTEGER, getDayStart(0));
  const todayChecks = await listChecksBetween(executor, getDayStart(0), getDayStart(1));
  const [laterCheck] = await listOpenChecks(executor, sql`dueAt >= ${getDayStart(8)}`, 1);

  return {
    dueChecks: {
      items: [...earlierChecks.items, ...todayChecks.items],
      hasMore: earlierChecks.hasMore || todayChecks.hasMore,
    },
    upcomingChecks: await listChecksBetween(executor, getDayStart(1), getDayStart(8)),
    laterCheck: laterCheck ?? null,
    hasChecks: (await countRows(executor, sql`(SELECT 1 FROM checks LIMIT 1)`)) > 0,
    hasPieces:
      (await countRows(executor, sql`(SELECT 1 FROM pieces WHERE serialNumber > 0 LIMIT 1)`)) > 0,
    loadedFirings: await listLoadedFirings(executor),
    activeGroups: await listActiveGroups(executor),
  };
}

/** `items` is the result of a query whose LIMIT is `maxCount + 1`. */
function createExcerpt<Item>(items: Item[], maxCount: number): Excerpt<Item> {
  return { items: items.slice(0, maxCount), hasMore: items.length > maxCount };
}

async function listChecksBetween(
  executor: SqlExecutor,
  start: number,
  end: number,
): Promise<Excerpt<CheckSummary>> {
  const condition = sql`dueAt >= ${start} AND dueAt < ${end}`;
  const checks = await listOpenChecks(executor, condition, MAX_CHECKS_PER_PERIOD + 1);
  return createExcerpt(checks, MAX_CHECKS_PER_PERIOD);
}

async function listActiveGroups(executor: SqlExecutor): Promise<Excerpt<PieceGroup>> {
  const rows = await executor.queryAll<{ groupNumber: number }>(
    selectNewestGroupsInStages(sql`stages.kind = 'active'`, sql`1`, MAX_ACTIVE_BATCHES + 1),
  );
  const groupNumbers = createExcerpt(
    rows.map(row => row.groupNumber),
    MAX_ACTIVE_BATCHES,
  );
  const groups = await listPieceGroups(
    executor,
    sql`pieces.groupNumber IN ${selectValues(groupNumbers.items)} AND ${matchStageKind('active')}`,
  );
  return { items: groups, hasMore: groupNumbers.hasMore };
}
