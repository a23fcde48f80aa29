import type { ScreenComponents } from '../types';

export interface GlazeParamList {
  RecipeDetail: { recipeId: string; versionId?: string };
  TileDetail: { tileId: string };
  TileEditor: { tileId?: string; versionId?: string; firingId?: string } | undefined;
}

export const GLAZE_SCREENS: Partial<ScreenComponents<GlazeParamList>> = {};
