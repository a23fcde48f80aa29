import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { Page } from '../page';
import { listPieceGroupPage, type PieceGroup } from '../pieces/pieceGroups';
import { matchLinksForPage } from '../pieces/pieceLinks';

/** The saved pieces that have `versionId` in any layer, newest first. */
export async function listVersionPieces(
  executor: SqlExecutor,
  versionId: string,
  cursor: number | null,
): Promise<Page<PieceGroup>> {
  const links = sql`pieceGlazes WHERE recipeVersionId = ${versionId}`;
  const hasVersion = await matchLinksForPage(executor, links, 'groupNumber');
  return listPieceGroupPage(executor, hasVersion, cursor);
}
