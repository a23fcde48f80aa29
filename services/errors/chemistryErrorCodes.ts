import type { RecipeTextErrorCode } from '../../domain/recipeTextParser/recipeTextError';

export type ChemistryErrorCode = RecipeTextErrorCode;
