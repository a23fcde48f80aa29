import sql, { type Sql } from 'sql-template-tag';
import { joinConditions } from '../../database/statements';
import { parseSerialNumber } from '../../domain/serialNumbers';
import { foldSearchText, splitSearchWords } from '../../utils/text';

export interface PieceFilter {
  searchText?: string;
  stageId?: string;
  tagId?: string;
  clayBodyId?: string;
  locationId?: string;
  /** Matches any version of the recipe. */
  recipeId?: string;
}

/** Lets a number be typed as the app shows it, as in `No. 142`. */
const SERIAL_NUMBER_PREFIX = /\bno\.\s*(?=\d)/gi;

/** The value of `pieces.searchText`. Write it whenever the name or the notes change. */
export function createPieceSearchText(piece: { name: string; notes: string }): string {
  return foldSearchText(`${piece.name}\n${piece.notes}`);
}

/** A condition on `pieces` that holds for the saved pieces that match `filter`. */
export function matchPieceFilter(filter: PieceFilter): Sql {
  const { searchText = '', stageId, tagId, clayBodyId, locationId, recipeId } = filter;
  return joinConditions([
    sql`pieces.isDraft = 0`,
    stageId !== undefined && sql`pieces.stageId = ${stageId}`,
    clayBodyId !== undefined && sql`pieces.clayBodyId = ${clayBodyId}`,
    locationId !== undefined && sql`pieces.locationId = ${locationId}`,
    // The unary plus keeps a list in index order, where the planner would sort every match.
    tagId !== undefined &&
      sql`+pieces.id IN (SELECT pieceId FROM pieceTags WHERE tagId = ${tagId})`,
    recipeId !== undefined &&
      sql`+pieces.id IN (
        SELECT pieceId FROM pieceGlazes
        WHERE recipeVersionId IN (SELECT id FROM recipeVersions WHERE recipeId = ${recipeId}))`,
    ...splitSearchWords(searchText.replace(SERIAL_NUMBER_PREFIX, '')).map(matchSearchWord),
  ]);
}

/** Uses instr, not LIKE, so that `%` and `_` are text. */
function matchSearchWord(word: string): Sql {
  return sql`
    instr(pieces.searchText, ${word}) > 0
    OR pieces.serialNumber = ${parseSerialNumber(word)}
    OR pieces.id IN (
      SELECT pieceId FROM pieceTags
      WHERE tagId IN (SELECT id FROM tags WHERE instr(tags.searchText, ${word}) > 0))`;
}
