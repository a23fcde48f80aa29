import { findAmountError } from './amountErrors';
import { RecipeTextError, type RecipeTextErrorCode } from './recipeTextError';
import { listRowReadings, type RowReading } from './rowReadings';
import { isMaterialRow, splitRowList } from './rowLists';
import type { SourceLine } from './sourceLines';
import { groupTokens, isOnlyAmounts, joinTokens, splitIntoTokens, type Token } from './tokens';
import { findColorWord, isSentence, mentionsMaterial } from './vocabulary';

type ItemContent =
  | { kind: 'row'; readings: RowReading[]; hasPlusSign: boolean }
  | { kind: 'additionsHeading'; variantName: string | undefined }
  | { kind: 'unreadRow'; errorCode: RecipeTextErrorCode }
  | { kind: 'total' | 'notesHeading' | 'text' };

/** `text` is the part of the pasted line that the item covers. */
export type LineItem = ItemContent & { line: string; text: string };

const TOTAL = /^(?:(?:sub|grand |base |batch |recipe )?totals?|sum|summe|gesamt|totaal)\b/i;
const NOTES_HEADING = /^(?:notes?|comments?|description|unity|umf|(?:oxide )?analysis|formula)\b/i;
const ADDITIONS_HEADING =
  /^(?:(?:also|then|and|optional)[ ,]{1,2})?(?:add(?:ed|s|itions?|itives?|itional|[- ]?(?:ins?|ons?))?|plus|colou?rants?|colou?ring oxides|oxides|extras?|zus[aä]tze?|dazu|ajouts?|ajouter|añadir)(?![\p{L}\d])/iu;
const VARIANT_HEADING = /^(?:for|to make) ([^:\t]{1,40}?)[ ,]{1,2}add\b/i;
/** A detached `+`, or `plus` and `add` after an earlier row of the same line. */
const PLUS_MARK = /(?<=\s|^)\+\s|(?<=[\d%,.\t] ?|and )\b(?:plus|add):?\s/gi;
const STARTS_WITH_AMOUNT = /^\+?[.,]?\d/;
const LABEL = /^([^:\t]{1,80}):/;

/** Returns a line's heading, if it has one, and then each row that it lists. */
export function listLineItems({ original, text }: SourceLine): LineItem[] {
  const createItem = (content: ItemContent): LineItem[] => [
    { ...content, line: original, text: original },
  ];
  if (TOTAL.test(text) || isOnlyAmounts(splitIntoTokens(text)))
    return createItem({ kind: 'total' });
  if (NOTES_HEADING.test(text)) return createItem({ kind: 'notesHeading' });

  const { heading, body } = splitHeading(text);
  const items = listBodyItems(body, original);
  if (!heading) return items;

  const hasRows = items.some(item => item.kind === 'row' || item.kind === 'unreadRow');
  if (hasRows) return [{ ...heading.content, line: original, text: heading.text }, ...items];
  // `Add water to 1.45` is an instruction, and the rows after it are still the base.
  const isInstruction = /\d/.test(body) || isSentence(body) || /\bwater\b/i.test(body);
  return createItem(isInstruction ? { kind: 'text' } : heading.content);
}

interface HeadingSplit {
  heading?: { content: ItemContent; text: string };
  body: string;
}

function splitHeading(text: string): HeadingSplit {
  const [labelText = '', label = ''] = LABEL.exec(text) ?? [];
  const hasLabel = label !== '' && !isRowLabel(label, text.slice(labelText.length).trim());
  const variantMatch = VARIANT_HEADING.exec(text);
  const headingText = hasLabel ? labelText : (variantMatch ?? ADDITIONS_HEADING.exec(text))?.[0];
  if (headingText === undefined) return { body: text };

  const variantName = variantMatch?.[1]?.toLowerCase() ?? findColorWord(headingText);
  const isAdditions = ADDITIONS_HEADING.test(text) || /\badd\b/i.test(headingText) || !!variantName;
  const content: ItemContent = isAdditions
    ? { kind: 'additionsHeading', variantName }
    : { kind: 'text' };
  return { heading: { content, text: headingText }, body: text.slice(headingText.length) };
}

/** True in `Red iron oxide: 4` and `Silica: 27, Whiting: 21`, and false in `Blue: 1% cobalt`. */
function isRowLabel(label: string, textAfterLabel: string): boolean {
  if (!STARTS_WITH_AMOUNT.test(textAfterLabel)) return false;
  return mentionsMaterial(label) || listRowReadings(splitIntoTokens(textAfterLabel)).length === 0;
}

function listBodyItems(body: string, line: string): LineItem[] {
  const tokens = splitIntoTokens(body.replace(PLUS_MARK, '+').replaceAll(':', '\t'));
  const segments = splitRowList(tokens);
  if (offersAlternatives(tokens)) throw new RecipeTextError('RECIPE_TEXT_ALTERNATIVES', line);

  // In `40 spar + 30 silica + 30 whiting` the plus signs only separate the rows.
  const isSum = segments.length > 2 && segments.slice(1).every(startsWithPlus);
  const plusIndex = isSum && !startsWithPlus(tokens) ? -1 : segments.findIndex(hasAdditionMark);

  return segments.map((segment, index) => {
    const text = segments.length === 1 ? line : joinTokens(segment);
    const hasPlusSign = plusIndex !== -1 && index >= plusIndex;
    return { ...classifySegment(segment, segments.length > 1, hasPlusSign), line, text };
  });
}

function classifySegment(tokens: Token[], isListed: boolean, hasPlusSign: boolean): ItemContent {
  const text = joinTokens(tokens);
  if (TOTAL.test(text)) return { kind: 'total' };

  const errorCode = findAmountError(tokens);
  if (errorCode) return { kind: 'unreadRow', errorCode };

  const readings = listRowReadings(tokens);
  if (readings.length > 0) return { kind: 'row', readings, hasPlusSign };
  return isListed && mentionsMaterial(text)
    ? { kind: 'unreadRow', errorCode: 'RECIPE_TEXT_AMOUNT_MISSING' }
    : { kind: 'text' };
}

/** True for `Cobalt 1 or copper 3` and `or copper 3`, but not for `Flint or quartz 20`. */
function offersAlternatives(tokens: readonly Token[]): boolean {
  const isOr = (token: Token): boolean => /^or$/i.test(token.text);
  const options = groupTokens(tokens, isOr).map(option => option.filter(token => !isOr(token)));
  return tokens.some(isOr) && options.every(isMaterialRow);
}

function startsWithPlus(tokens: readonly Token[]): boolean {
  return tokens[0]?.text.startsWith('+') ?? false;
}

function hasAdditionMark(tokens: readonly Token[]): boolean {
  return tokens.some(token => /^\+|^\(?add(?:ed|ition|itive|itional)?\)?$/i.test(token.text));
}
