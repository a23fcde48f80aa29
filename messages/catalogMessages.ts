import type { CatalogErrorCode } from '../services/errors/catalogErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const CATALOG_MESSAGES: ErrorMessages<CatalogErrorCode> = {
  STAGE_IN_USE: 'Move its pieces to another stage first.',
};
