import { isBuiltInName } from '../materials/materialCatalog';
import { listRowReadings } from './rowReadings';
import { groupTokens, type Token } from './tokens';
import { mentionsMaterial } from './vocabulary';

const CONJUNCTION = /^(?:and|&|\/|•|·)$/i;

export function isMaterialRow(tokens: readonly Token[]): boolean {
  return listRowReadings(tokens).some(reading => mentionsMaterial(reading.name));
}

function countReadableRows(segments: readonly Token[][]): number {
  return segments.filter(segment => listRowReadings(segment).length > 0).length;
}

/**
 * Splits a line that lists several rows, at whichever kind of boundary yields the most of them.
 * Any other line is returned as one segment.
 */
export function splitRowList(tokens: readonly Token[]): Token[][] {
  const byPunctuation = splitTokens(tokens, isPunctuationBoundary);
  const byCell = splitTokens(
    tokens,
    (token, previous) =>
      isPunctuationBoundary(token, previous) || token.cellIndex !== previous.cellIndex,
  );
  const byAmount = splitTokens(tokens, (token, previous) =>
    tokens[0]?.amount ? !!token.amount && !previous.amount : !token.amount && !!previous.amount,
  );

  // A name may hold a number, so a split at amounts counts only if it separates materials.
  const candidates = [byPunctuation, byCell];
  if (byAmount.filter(isMaterialRow).length > 1) candidates.push(byAmount);

  const rowCounts = candidates.map(countReadableRows);
  const maxRowCount = Math.max(...rowCounts);
  const bestCandidate = candidates[rowCounts.indexOf(maxRowCount)];
  return bestCandidate && maxRowCount > 1 ? bestCandidate : [trimConjunctions(tokens)];
}

function splitTokens(
  tokens: readonly Token[],
  isBoundary: (token: Token, previous: Token) => boolean,
): Token[][] {
  return groupTokens(tokens, isBoundary)
    .map(trimConjunctions)
    .filter(segment => segment.length > 0);
}

/** The comma of `Feldspar, Custer` is no boundary. */
function isPunctuationBoundary(token: Token, previous: Token): boolean {
  if (previous.text.endsWith(',')) return !isBuiltInName(`${previous.text} ${token.text}`);
  return (
    CONJUNCTION.test(previous.text) ||
    /(?:[\d%]|\p{L}{5})\.$/u.test(previous.text) ||
    /^\+/.test(token.text)
  );
}

function trimConjunctions(tokens: readonly Token[]): Token[] {
  const isEdge = (index: number): boolean => index === 0 || index === tokens.length - 1;
  return tokens.filter((token, index) => !(isEdge(index) && CONJUNCTION.test(token.text)));
}
