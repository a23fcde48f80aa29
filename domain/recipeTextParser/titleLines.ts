import { resolveMaterial } from '../materials/materialCatalog';
import { isTotalValid } from '../recipes';
import { estimateRowValue, hasUnit, type ResolvedItem, type ResolvedRow } from './rowLayout';
import { findColorWord, mentionsMaterial } from './vocabulary';

/** Turns a title that looks like a row, such as `Leach 4321` or `Albany Slip`, into text. */
export function demoteTitle(items: readonly ResolvedItem[]): readonly ResolvedItem[] {
  const rows = items.filter(item => item.kind === 'row');
  const [firstRow] = rows;

  return items.map((item, index) => {
    const isTitle =
      (index === 0 && item.kind === 'unreadRow' && reachesHundred(rows)) ||
      (item === firstRow && isTitleRow(item, rows.slice(1), items[index + 1]?.kind === 'text'));
    return isTitle ? { ...item, kind: 'text' } : item;
  });
}

function isTitleRow(
  row: ResolvedRow,
  otherRows: ResolvedRow[],
  isFollowedByText: boolean,
): boolean {
  if (hasUnit(row) || resolveMaterial(row.name)) return false;
  const isGlazeName = !mentionsMaterial(row.name) || findColorWord(row.name) !== undefined;
  if (!isGlazeName) return isFollowedByText && reachesHundred(otherRows);
  const isSurplus = reachesHundred(otherRows) && !reachesHundred([row, ...otherRows]);
  return isFollowedByText || isSurplus || otherRows.every(hasUnit);
}

/** True if some leading part of `rows` sums to 100. */
function reachesHundred(rows: readonly ResolvedRow[]): boolean {
  let total = 0;
  for (const row of rows) {
    total += estimateRowValue(row);
    if (isTotalValid(total)) return true;
  }
  return false;
}
