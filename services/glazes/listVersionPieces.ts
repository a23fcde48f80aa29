import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { Page } from '../page';
import { listPieceGroupPage, type PieceGroup } from '../pieces/pieceGroups';

/** The saved pieces that have `versionId` in any layer, newest first. */
export function listVersionPieces(
  executor: SqlExecutor,
  versionId: string,
  cursor: number | null,
): Promise<Page<PieceGroup>> {
  // The unary plus makes SQLite walk the pieces in page order and stop at the end of the page.
  const hasVersion = sql`
    +pieces.id IN (SELECT pieceId FROM pieceGlazes WHERE recipeVersionId = ${versionId})`;
  return listPieceGroupPage(executor, hasVersion, cursor);
}
