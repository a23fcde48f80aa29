import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { joinConditions } from '../../database/statements';
import { parseSerialNumber } from '../../domain/serialNumbers';
import { foldSearchText, splitSearchWords } from '../../utils/text';
import { matchLinksForPage, type PageKey } from './pieceLinks';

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
  return joinConditions([
    ...listColumnConditions(filter),
    ...listLinkSources(filter).map(links => sql`pieces.id IN (SELECT pieceId FROM ${links})`),
  ]);
}

/** The same condition, in the form that finds one page fastest. */
export async function matchPieceFilterForPage(
  executor: SqlExecutor,
  filter: PieceFilter,
  pageKey: PageKey,
): Promise<Sql> {
  const linkConditions = await Promise.all(
    listLinkSources(filter).map(links => matchLinksForPage(executor, links, pageKey)),
  );
  return joinConditions([...listColumnConditions(filter), ...linkConditions]);
}

function listColumnConditions(filter: PieceFilter): (Sql | false)[] {
  const { searchText = '', stageId, clayBodyId, locationId } = filter;
  return [
    sql`pieces.isDraft = 0`,
    stageId !== undefined && sql`pieces.stageId = ${stageId}`,
    clayBodyId !== undefined && sql`pieces.clayBodyId = ${clayBodyId}`,
    locationId !== undefined && sql`pieces.locationId = ${locationId}`,
    ...splitSearchWords(searchText.replace(SERIAL_NUMBER_PREFIX, '')).map(matchSearchWord),
  ];
}

function listLinkSources({ tagId, recipeId }: PieceFilter): Sql[] {
  return [
    tagId !== undefined && sql`pieceTags WHERE tagId = ${tagId}`,
    recipeId !== undefined &&
      sql`pieceGlazes
        WHERE recipeVersionId IN (SELECT id FROM recipeVersions WHERE recipeId = ${recipeId})`,
  ].filter(links => links !== false);
}

function matchSearchWord(word: string): Sql {
  // GLOB reads long notes faster than instr. Brackets make its wildcards literal.
  const pattern = `*${word.replace(/[*?[]/g, '[$&]')}*`;
  const tagIds = sql`(SELECT id FROM tags WHERE tags.searchText GLOB ${pattern})`;
  // One letter is in most tags and most names, so checking the few other pieces reads less.
  const hasTag =
    word.length === 1
      ? sql`EXISTS (SELECT 1 FROM pieceTags WHERE pieceId = pieces.id AND +tagId IN ${tagIds})`
      : sql`pieces.id IN (SELECT pieceId FROM pieceTags WHERE tagId IN ${tagIds})`;
  return sql`
    pieces.searchText GLOB ${pattern}
    OR pieces.serialNumber = ${parseSerialNumber(word)}
    OR (EXISTS ${tagIds} AND ${hasTag})`;
}
