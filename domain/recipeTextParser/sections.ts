import { resolveMaterial } from '../materials/materialCatalog';
import { isTotalValid } from '../recipes';
import { estimateValue } from './amountValues';
import { RecipeTextError } from './recipeTextError';
import type { ResolvedItem, ResolvedRow } from './rowLayout';
import { findColorWord, mentionsMaterial } from './vocabulary';

interface RecipeSections {
  baseRows: ResolvedRow[];
  additionRows: ResolvedRow[];
  ignoredLines: string[];
}

/** Assigns each row to the base or the additions, and everything else to `ignoredLines`. */
export function assignSections(allItems: readonly ResolvedItem[]): RecipeSections {
  const items = demoteTitleRows(allItems);
  const sections: RecipeSections = { baseRows: [], additionRows: [], ignoredLines: [] };
  const variantNames = new Set<string>();
  let section: 'base' | 'additions' | 'notes' = 'base';
  let variantName: string | undefined;
  let baseTotal = 0;

  for (const [index, item] of items.entries()) {
    const hasBase = sections.baseRows.length > 0;
    const isBaseComplete = section !== 'base' || isTotalValid(baseTotal);

    if (item.kind === 'additionsHeading' && hasBase) {
      section = 'additions';
      variantName = item.variantName;
    } else if (item.kind === 'total' && hasBase) {
      if (section === 'base') section = 'additions';
    } else if (item.kind !== 'row') {
      if (item.kind === 'notesHeading' && isBaseComplete) section = 'notes';
      const isTitle = index === 0 && reachesHundred(items.filter(other => other.kind === 'row'));
      if (item.kind === 'unreadRow' && section !== 'notes' && !isTitle) {
        throw new RecipeTextError(item.errorCode, item.text);
      }
      sections.ignoredLines.push(item.text);
    } else if (section === 'notes' || (isBaseComplete && isStrayRow(item, items[index - 1]))) {
      sections.ignoredLines.push(item.text);
    } else {
      const isAddition = section === 'additions' || item.hasPlusSign;
      (isAddition ? sections.additionRows : sections.baseRows).push(item);
      if (!isAddition) baseTotal += estimateRowValue(item);
      if (item.note !== '') sections.ignoredLines.push(`${item.name}: ${item.note}`);

      const rowVariantName = /^\(?for /i.test(item.note) ? findColorWord(item.note) : variantName;
      if (rowVariantName !== undefined) variantNames.add(rowVariantName);
      if (variantNames.size > 1) throw new RecipeTextError('RECIPE_TEXT_ALTERNATIVES', item.line);
    }
  }
  return sections;
}

function estimateRowValue(row: ResolvedRow): number {
  return estimateValue(row.amountTokens.at(row.layout === 'amountLast' ? -1 : 0));
}

function hasUnit(row: ResolvedRow): boolean {
  return row.amountTokens.some(token => token.amount?.unit);
}

/** True for a line such as `Rhodes 32`, which only its position can show to be a material. */
function isDoubtfulRow(row: ResolvedRow): boolean {
  return !hasUnit(row) && !mentionsMaterial(row.name);
}

function isStrayRow(row: ResolvedRow, previousItem: ResolvedItem | undefined): boolean {
  return isDoubtfulRow(row) && previousItem?.kind === 'text';
}

/** Turns a title that ends in a number, such as `Leach 4321`, into text. */
function demoteTitleRows(items: readonly ResolvedItem[]): readonly ResolvedItem[] {
  const [firstRow, ...otherRows] = items.filter(item => item.kind === 'row');
  if (!firstRow || hasUnit(firstRow) || resolveMaterial(firstRow.name)) return items;

  const isSetApart = items[items.indexOf(firstRow) + 1]?.kind === 'text';
  const isTitle = mentionsMaterial(firstRow.name)
    ? isSetApart && reachesHundred(otherRows)
    : isSetApart ||
      otherRows.every(hasUnit) ||
      (reachesHundred(otherRows) && !reachesHundred([firstRow, ...otherRows]));
  if (!isTitle) return items;
  return items.map(item => (item === firstRow ? { ...item, kind: 'text' } : item));
}

/** True if some leading part of `rows` sums to 100. */
function reachesHundred(rows: readonly ResolvedRow[]): boolean {
  let total = 0;
  return rows.some(row => isTotalValid((total += estimateRowValue(row))));
}
