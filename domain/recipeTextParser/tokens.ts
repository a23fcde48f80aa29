import { isBuiltInName } from '../materials/materialCatalog';

export type AmountUnit = '%' | 'parts' | 'g' | 'kg' | 'lb' | 'oz' | 'volume';

export interface AmountText {
  /** The number as written, such as `1,250.5`. */
  digits: string;
  unit: AmountUnit | undefined;
}

/** A word, a number with its unit, or a whole parenthesis. */
export interface Token {
  text: string;
  /** The index of the tab-separated cell that holds the token. */
  cellIndex: number;
  /** Absent for a word, and for a number that is part of a name. */
  amount?: AmountText;
}

const UNIT_PATTERNS: [AmountUnit, string][] = [
  ['%', '%|percent|pct'],
  ['parts', 'parts?|pts?|pbw|teile'],
  ['kg', 'kgs?|kilos?|kilograms?'],
  ['g', 'gr?|gms?|grs|grams?|gramm(?:es?)?|gramos'],
  ['lb', 'lbs?|pounds?'],
  ['oz', 'oz|ounces?'],
  ['volume', 'ml|cups?|tsps?|tbsps?|teaspoons?|tablespoons?|scoops?|drops?|lit(?:er|re)s?'],
];
const UNIT_MATCHERS = UNIT_PATTERNS.map(([unit, pattern]) => ({
  unit,
  pattern: new RegExp(`^(?:${pattern})$`, 'i'),
}));
const ANY_UNIT = UNIT_PATTERNS.map(([, pattern]) => pattern).join('|');

/** The lookahead keeps `20 G-200` and `20 G.B.` from reading as 20 grams. */
const DETACHED_UNIT = new RegExp(`(?<=\\d)\\s(${ANY_UNIT})(?![\\p{L}\\d-]|\\.\\p{L})`, 'giu');
const AMOUNT = new RegExp(`^\\(?\\+?((?:[.,]?\\d)(?:[.,']?\\d)*)(${ANY_UNIT})?\\)?[.,]?$`, 'i');
const TOKEN = /(?:\([^()]*\)|\S)+/g;

/** The number after one of these words is never an amount. */
const NUMBER_LABEL = /^(?:cones?|kegel|no\.?|nr\.?|#|[\^∆Δ])$/i;
/** A number of four digits or more after one of these words is a product code. */
const PRODUCT_LABEL = /^(?:frit|fritte|stain|mason|ferro|fusion|pigment)$/i;

export function splitIntoTokens(text: string): Token[] {
  return text
    .replace(DETACHED_UNIT, '$1')
    .split('\t')
    .flatMap((cell, cellIndex) => {
      const words = cell.match(TOKEN) ?? [];
      return words.map((word, index) => {
        const amount = matchAmount(word);
        const isAmount = amount && (amount.unit !== undefined || !isNamePart(words, index));
        return { text: word, cellIndex, amount: isAmount ? amount : undefined };
      });
    });
}

function matchAmount(word: string): AmountText | undefined {
  const [, digits, unitText = ''] = AMOUNT.exec(word) ?? [];
  if (digits === undefined) return undefined;
  return { digits, unit: UNIT_MATCHERS.find(({ pattern }) => pattern.test(unitText))?.unit };
}

/** True for the number in `Silica 325 mesh`, `Frit 3134`, `Minspar 200` and `Cone 6`. */
function isNamePart(words: readonly string[], index: number): boolean {
  const [previousWord = '', word = '', nextWord = ''] = [-1, 0, 1].map(step => words[index + step]);
  if (/^mesh\b/i.test(nextWord) || NUMBER_LABEL.test(previousWord)) return true;
  if (!/^\d+,?$/.test(word) || previousWord === '') return false;
  if (PRODUCT_LABEL.test(previousWord) && /^\d{4}/.test(word)) return true;
  return [1, 2].some(wordCount =>
    isBuiltInName(words.slice(Math.max(0, index - wordCount), index + 1).join(' ')),
  );
}

/** Joins the tokens with spaces, without the punctuation that separated them from their neighbours. */
export function joinTokens(tokens: readonly Token[]): string {
  const text = tokens.map(token => token.text).join(' ');
  return text.replace(/^[-–—,+ ]{1,4}|[-–—,* ]{1,4}$/g, '');
}

export function hasAmount(tokens: readonly Token[]): boolean {
  return tokens.some(token => token.amount);
}

export function isOnlyAmounts(tokens: readonly Token[]): boolean {
  return tokens.length > 0 && tokens.every(token => token.amount);
}

/** Splits `tokens` before each token for which `startsGroup` is true. */
export function groupTokens(
  tokens: readonly Token[],
  startsGroup: (token: Token, previousToken: Token) => boolean,
): Token[][] {
  const groups: Token[][] = [];
  tokens.forEach((token, index) => {
    const previousToken = tokens[index - 1];
    if (!previousToken || startsGroup(token, previousToken)) groups.push([]);
    groups.at(-1)?.push(token);
  });
  return groups;
}

export function splitCells(tokens: readonly Token[]): Token[][] {
  return groupTokens(tokens, (token, previousToken) => token.cellIndex !== previousToken.cellIndex);
}
