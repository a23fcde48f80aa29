import { isTotalValid } from '../recipes';
import { RecipeTextError } from './recipeTextError';
import { estimateRowValue, hasUnit, type ResolvedItem, type ResolvedRow } from './rowLayout';
import { splitIntoTokens } from './tokens';
import { findColorWord, mentionsMaterial } from './vocabulary';

interface RecipeSections {
  baseRows: ResolvedRow[];
  additionRows: ResolvedRow[];
  ignoredLines: string[];
}

interface ReaderState extends RecipeSections {
  section: 'base' | 'additions' | 'notes';
  baseTotal: number;
  /** Ignored text that may be a row. Only a base that totals 100 shows that it was not. */
  skippedMaterialText?: string;
  /** The variant that the current heading names, as in `For blue add:`. */
  headingVariantName?: string;
  /** The variant of the additions read so far. */
  recipeVariantName?: string;
}

/** Assigns each row to the base or the additions, and other text to `ignoredLines`. */
export function assignSections(items: readonly ResolvedItem[]): RecipeSections {
  const state: ReaderState = {
    section: 'base',
    baseTotal: 0,
    baseRows: [],
    additionRows: [],
    ignoredLines: [],
  };
  items.forEach((item, index) => {
    if (item.kind === 'row') readRow(state, item, items[index - 1]);
    else readOtherItem(state, item, items[index + 1]);
  });
  if (state.skippedMaterialText !== undefined && !isTotalValid(state.baseTotal)) {
    throw new RecipeTextError('RECIPE_TEXT_AMOUNT_MISSING', state.skippedMaterialText);
  }
  return state;
}

function isBaseComplete({ section, baseTotal }: ReaderState): boolean {
  return section !== 'base' || isTotalValid(baseTotal);
}

function readRow(state: ReaderState, row: ResolvedRow, previousItem?: ResolvedItem): void {
  // Such as `Rack 4` among the notes below a recipe.
  const isStray = previousItem?.kind === 'text' && !hasUnit(row) && !mentionsMaterial(row.name);
  if (state.section === 'notes' || (isStray && isBaseComplete(state))) {
    state.ignoredLines.push(row.text);
    return;
  }

  if (state.section === 'additions' || row.hasPlusSign) {
    state.additionRows.push(row);
  } else {
    state.baseRows.push(row);
    state.baseTotal += estimateRowValue(row);
  }
  if (row.note !== '') state.ignoredLines.push(`${row.name}: ${row.note}`);

  const variantName = /^\(?for /i.test(row.note)
    ? findColorWord(row.note)
    : state.headingVariantName;
  state.recipeVariantName ??= variantName;
  if (variantName !== undefined && variantName !== state.recipeVariantName) {
    throw new RecipeTextError('RECIPE_TEXT_ALTERNATIVES', row.line);
  }
}

function readOtherItem(
  state: ReaderState,
  item: Exclude<ResolvedItem, ResolvedRow>,
  nextItem?: ResolvedItem,
): void {
  const hasBase = state.baseRows.length > 0;
  const isInNotes = state.section === 'notes';

  if (item.kind === 'total' && hasBase) {
    if (!isInNotes) state.section = 'additions';
    return;
  }
  // Among notes, `Add 2% bentonite if it settles` is advice, and only `Add:` is a heading.
  const isAdvice = isInNotes && item.text !== item.line && !item.text.endsWith(':');
  if (item.kind === 'additionsHeading' && hasBase) {
    if (!isAdvice) state.section = 'additions';
    state.headingVariantName = item.variantName;
    return;
  }

  if (item.kind === 'unreadRow' && !isInNotes) throw new RecipeTextError(item.errorCode, item.text);
  const isBetweenRows = hasBase && nextItem?.kind === 'row';
  if (item.kind === 'text' && state.section === 'base' && resemblesRow(item.text, isBetweenRows)) {
    state.skippedMaterialText ??= item.text;
  }
  if (item.kind === 'notesHeading' && isBaseComplete(state)) state.section = 'notes';
  state.ignoredLines.push(item.text);
}

/** False for a subheading such as `Clay:`, and for a title with no amount at either end. */
function resemblesRow(text: string, isBetweenRows: boolean): boolean {
  if (!mentionsMaterial(text) || text.endsWith(':')) return false;
  const tokens = splitIntoTokens(text);
  return isBetweenRows || !!tokens[0]?.amount || !!tokens.at(-1)?.amount;
}
