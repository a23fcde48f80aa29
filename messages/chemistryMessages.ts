import { MAX_RECIPE_ROWS } from '../domain/recipeSchemas';
import type { ChemistryErrorCode } from '../services/errors/chemistryErrorCodes';
import type { ErrorDetails } from '../services/errors/serviceError';
import type { ErrorMessages } from './errorMessages';

const MAX_QUOTE_LENGTH = 60;

function quoteLine({ line }: ErrorDetails): string {
  if (line === undefined) return 'One line';
  const text = String(line).replace(/\s+/g, ' ');
  return `“${text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text}”`;
}

export const CHEMISTRY_MESSAGES: ErrorMessages<ChemistryErrorCode> = {
  RECIPE_TEXT_EMPTY: 'Paste a recipe first.',
  RECIPE_TEXT_TOO_LONG: 'That’s more than 20,000 characters. Paste just the recipe.',
  RECIPE_TEXT_TOO_MANY_ROWS: `That’s more than ${MAX_RECIPE_ROWS} materials. Paste one recipe at a time.`,
  RECIPE_TEXT_NO_ROWS:
    'No materials with amounts were found. Put each material beside its amount, like “Silica 30”.',
  RECIPE_TEXT_NO_BASE:
    'Every line is marked as an addition. Take the + off the materials of the base glaze.',
  RECIPE_TEXT_SEVERAL_RECIPES: 'This looks like more than one recipe. Paste one at a time.',
  RECIPE_TEXT_ALTERNATIVES: details =>
    `${quoteLine(details)} is one of several choices. Keep the one you want to mix and delete the others.`,
  RECIPE_TEXT_AMOUNT_MISSING: details =>
    `${quoteLine(details)} has no clear amount. Write it like “Silica 30”, or delete it.`,
  RECIPE_TEXT_AMOUNT_RANGE: details =>
    `${quoteLine(details)} gives a range. Change it to the one amount you want to mix.`,
  RECIPE_TEXT_AMOUNT_INVALID: details =>
    `${quoteLine(details)} has an amount that can’t be read. Write a number like 12.5.`,
  RECIPE_TEXT_AMOUNT_AMBIGUOUS: details =>
    `${quoteLine(details)} has more than one number that could be the amount. Leave one amount for each material.`,
  RECIPE_TEXT_SEPARATOR_AMBIGUOUS: details =>
    `${quoteLine(details)} could mean thousands or decimals. Write it like 1250 or 1.25.`,
  RECIPE_TEXT_MIXED_UNITS: details =>
    `${quoteLine(details)} isn’t in the same unit as the rest. Use all percentages or all weights.`,
  RECIPE_TEXT_VOLUME_UNIT: details =>
    `${quoteLine(details)} is measured by volume. Give its weight, or delete it.`,
};
