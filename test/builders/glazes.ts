import type { RecipeValues } from '../../domain/recipeSchemas';
import { replacePieceGlazes } from '../../services/glazes/pieceGlazes';
import {
  createRecipe,
  EMPTY_RECIPE,
  type VersionReference,
} from '../../services/glazes/saveRecipe';
import { EMPTY_TILE, saveTile, type TileValues } from '../../services/glazes/saveTile';
import type { ServiceContext } from '../../services/serviceContext';

/** 50 / 25 / 25, plus 2% iron. */
export function buildRecipe(overrides: Partial<RecipeValues> = {}): RecipeValues {
  return {
    ...EMPTY_RECIPE,
    name: 'Tenmoku',
    ingredients: [
      { material: 'Potash feldspar', percent: 50 },
      { material: 'Silica', percent: 25 },
      { material: 'Whiting', percent: 25 },
    ],
    additions: [{ material: 'Red iron oxide', percent: 2 }],
    ...overrides,
  };
}

export function insertRecipe(
  context: ServiceContext,
  overrides: Partial<RecipeValues> = {},
): Promise<VersionReference> {
  return createRecipe(context, buildRecipe(overrides));
}

/** Returns the tile's id. */
export function insertTile(
  context: ServiceContext,
  recipeVersionId: string,
  overrides: Partial<TileValues> = {},
): Promise<string> {
  return saveTile(context, { values: { ...EMPTY_TILE, recipeVersionId, ...overrides } });
}

/** Gives each piece one layer per entry of `versionIds`. */
export function insertPieceGlazes(
  context: ServiceContext,
  pieceIds: string[],
  versionIds: string[],
): Promise<void> {
  const layers = versionIds.map(recipeVersionId => ({ recipeVersionId, applicationNotes: '' }));
  return replacePieceGlazes(context.database, pieceIds, layers);
}
