import pluralize from 'pluralize';
import type { CatalogErrorCode } from '../services/errors/catalogErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const CATALOG_MESSAGES: ErrorMessages<CatalogErrorCode> = {
  CURRENCY_CHANGE_ROUNDS: ({ currencyCode, amountCount }) =>
    `${currencyCode} has fewer decimals, so ${pluralize('amount', Number(amountCount), true)} in your records would have to be rounded. Your currency hasn’t changed.`,
  NAME_TAKEN: ({ name }) => `You already have one called “${name}”.`,
  STAGE_HAS_FIRING_ROLE:
    'Firings rely on this stage, so you can only rename it or change its colour.',
  STAGE_IN_USE: ({ pieceCount }) =>
    `This stage holds ${pluralize('piece', Number(pieceCount), true)}. Empty it on the Board first.`,
  STAGE_LAST_OF_KIND: 'This is the only stage of its kind. Add another one first.',
};
