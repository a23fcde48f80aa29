import { MAX_NAME_LENGTH } from '../limits';
import { isOnlyAmounts, joinTokens, splitCells, type Token } from './tokens';
import { canBeMaterialName, isSentence, mentionsMaterial } from './vocabulary';

/** One way to divide a row into a name, its numbers and a remark. */
export interface RowReading {
  /** `cells` means that separators, not the position, mark the amounts. */
  layout: 'cells' | 'amountFirst' | 'amountLast';
  name: string;
  /** Several for a table with a batch column, or for a name that ends in a number. */
  amountTokens: Token[];
  note: string;
}

const PURPOSE_WORD = /^\(?(?:for|to|as|if|optional)\b/i;

/** Returns two readings if `tokens` has numbers at both ends, and none if it is not a row. */
export function listRowReadings(tokens: readonly Token[]): RowReading[] {
  const cells = splitCells(tokens);
  const readings = cells.some(isOnlyAmounts)
    ? [readCells(cells)]
    : [readAmountFirst(tokens), readAmountLast(tokens)];
  return readings.filter(reading => reading !== undefined).filter(hasMaterialName);
}

/** A table's cell may describe its material in a phrase, as in `Feldspar from the old bag`. */
function hasMaterialName({ name, layout }: RowReading): boolean {
  if (name.length > MAX_NAME_LENGTH) return false;
  const [firstWord = ''] = name.split(' ');
  const isDescribedMaterial =
    layout === 'cells' && mentionsMaterial(name) && !isSentence(firstWord);
  return isDescribedMaterial || canBeMaterialName(name);
}

function readCells(cells: readonly Token[][]): RowReading {
  const nameIndex = cells.findIndex(cell => !isOnlyAmounts(cell));
  const nameCellCount = nameIndex === 0 ? cells.findIndex(isOnlyAmounts) : 1;
  const textCells = cells.filter(cell => !isOnlyAmounts(cell));
  return {
    layout: 'cells',
    name: joinTokens(textCells.slice(0, nameCellCount).flat()),
    amountTokens: cells.filter(isOnlyAmounts).flat(),
    note: joinTokens(textCells.slice(nameCellCount).flat()),
  };
}

function readAmountFirst(tokens: readonly Token[]): RowReading | undefined {
  const amountCount = tokens.findIndex(token => !token.amount);
  if (amountCount < 1) return undefined;

  const words = tokens.slice(amountCount);
  const noteIndex = words.findIndex(
    word => word.cellIndex !== words[0]?.cellIndex || PURPOSE_WORD.test(word.text),
  );
  const nameLength = noteIndex === -1 ? words.length : noteIndex;
  return {
    layout: 'amountFirst',
    name: joinTokens(words.slice(0, nameLength)).replace(/^(?:of|de) |(?<=\p{L}{3})\.$/giu, ''),
    amountTokens: tokens.slice(0, amountCount),
    note: joinTokens(words.slice(nameLength)),
  };
}

function readAmountLast(tokens: readonly Token[]): RowReading | undefined {
  const noteIndex = tokens.findLastIndex(token => token.amount) + 1;
  const nameLength = tokens.slice(0, noteIndex).findLastIndex(token => !token.amount) + 1;
  const name = joinTokens(tokens.slice(0, nameLength));
  const note = joinTokens(tokens.slice(noteIndex));

  const isSeparated = tokens[noteIndex]?.cellIndex !== tokens[noteIndex - 1]?.cellIndex;
  const isRemark = isSeparated || PURPOSE_WORD.test(note) || !isSentence(note);
  const isParenthesis = note.startsWith('(');
  if (note !== '' && !isParenthesis && !(isRemark && mentionsMaterial(name))) return undefined;
  return { layout: 'amountLast', name, amountTokens: tokens.slice(nameLength, noteIndex), note };
}
