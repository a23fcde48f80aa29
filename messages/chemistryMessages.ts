import type { ChemistryErrorCode } from '../services/errors/chemistryErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const CHEMISTRY_MESSAGES: ErrorMessages<ChemistryErrorCode> = {
  RECIPE_TEXT_EMPTY: 'Paste a recipe first.',
};
