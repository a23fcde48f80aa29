export type ChemistryErrorCode = 'RECIPE_TEXT_EMPTY';
