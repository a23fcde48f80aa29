import { resolveMaterial } from '../materials/materialCatalog';
import type { RecipeTextErrorCode } from './recipeTextError';
import { hasAmount, isOnlyAmounts, joinTokens, splitCells, type Token } from './tokens';
import { canBeMaterialName, mentionsMaterial } from './vocabulary';

/** `2-4%`, `0.5–1` or `2 to 4`. The limit on digits excludes a product code such as `3134-2`. */
const RANGE = /(?<=^| )\d{0,2}[.,]?\d{1,2}%?(?:[-–—~]| to )\d{0,2}[.,]?\d{1,2}[%g]?(?= |$)/;
/** `2O`, `-5`, `1/2`, `?`, `trace` or a spreadsheet's `#REF!`. */
const MISTYPED_AMOUNT = /\d|^[?#]|^(?:trace|pinch)$/i;
const CONE = /\bcone\b|[\^∆Δ]/i;

/**
 * Returns the reason why a line that names a material has no usable amount. Ignoring such a line
 * would change the glaze. Returns undefined for a readable row and for any other text.
 */
export function findAmountError(tokens: readonly Token[]): RecipeTextErrorCode | undefined {
  const text = joinTokens(tokens);
  if (CONE.test(text)) return undefined;

  const textWithoutRange = text.replace(RANGE, '');
  const isMaterial = mentionsMaterial(textWithoutRange) && canBeMaterialName(textWithoutRange);
  if (textWithoutRange !== text && isMaterial) return 'RECIPE_TEXT_AMOUNT_RANGE';
  if (hasUnreadAmountCell(tokens)) return 'RECIPE_TEXT_AMOUNT_INVALID';
  if (hasAmount(tokens)) return undefined;
  if (isKnownName(tokens) || /\b(?:frit|stain) \d+$/i.test(text)) {
    return 'RECIPE_TEXT_AMOUNT_MISSING';
  }

  const isMistyped =
    (MISTYPED_AMOUNT.test(tokens.at(-1)?.text ?? '') && isKnownName(tokens.slice(0, -1))) ||
    (MISTYPED_AMOUNT.test(tokens[0]?.text ?? '') && isKnownName(tokens.slice(1)));
  return isMistyped ? 'RECIPE_TEXT_AMOUNT_INVALID' : undefined;
}

/** True for a table row whose amount cell holds a word or two, such as `n/a` or `about 30`. */
function hasUnreadAmountCell(tokens: readonly Token[]): boolean {
  const cells = splitCells(tokens);
  const [nameCell = [], amountCell] = cells;
  if (!amountCell || amountCell.length > 2 || cells.some(isOnlyAmounts)) return false;
  return isKnownName(nameCell) && !mentionsMaterial(joinTokens(amountCell));
}

function isKnownName(tokens: readonly Token[]): boolean {
  return resolveMaterial(joinTokens(tokens)) !== undefined;
}
