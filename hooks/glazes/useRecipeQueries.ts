import { getRecipe, type Recipe } from '../../services/glazes/getRecipe';
import {
  listLabRecipes,
  listRecipes,
  listVersions,
  type LabRecipe,
  type RecipeSummary,
  type VersionSummary,
} from '../../services/glazes/listRecipes';
import { listVersionPieces } from '../../services/glazes/listVersionPieces';
import { getWeighing, type Weighing } from '../../services/glazes/weighing';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useRecipesQuery(): QueryState<RecipeSummary[]> {
  return useServiceQuery(['recipes'], ({ database }) => listRecipes(database));
}

export function useLabRecipesQuery(): QueryState<LabRecipe[]> {
  return useServiceQuery(['recipes', 'lab'], ({ database }) => listLabRecipes(database));
}

export function useRecipeQuery(recipeId: string): QueryState<Recipe> {
  return useServiceQuery(['recipe', recipeId], ({ database }) => getRecipe(database, recipeId));
}

export function useVersionsQuery(): QueryState<VersionSummary[]> {
  return useServiceQuery(['recipeVersions'], ({ database }) => listVersions(database));
}

export function useGlazeChoicesQuery(): QueryState<{
  recipes: RecipeSummary[];
  versions: VersionSummary[];
}> {
  return useServiceQuery(['glazeChoices'], async ({ database }) => ({
    recipes: await listRecipes(database),
    versions: await listVersions(database),
  }));
}

export function useVersionPiecesQuery(versionId: string): PagedQueryState<PieceGroup> {
  return usePagedServiceQuery(['versionPieces', versionId], ({ database }, cursor) =>
    listVersionPieces(database, versionId, cursor),
  );
}

export function useWeighingQuery(versionId: string): QueryState<Weighing> {
  return useServiceQuery(['weighing', versionId], context => getWeighing(context, versionId));
}
