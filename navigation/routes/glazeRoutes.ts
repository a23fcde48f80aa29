import type { RecipeTarget } from '../../hooks/glazes/useRecipeMutations';
import { CompareVersionsScreen } from '../../screens/glazes/compare/CompareVersionsScreen';
import { RecipeEditorScreen } from '../../screens/glazes/editor/RecipeEditorScreen';
import { RecipeDetailScreen } from '../../screens/glazes/recipe/RecipeDetailScreen';
import { VersionPiecesScreen } from '../../screens/glazes/recipe/VersionPiecesScreen';
import { TileDetailScreen } from '../../screens/glazes/tiles/TileDetailScreen';
import { TileEditorScreen } from '../../screens/glazes/tiles/TileEditorScreen';
import type { ScreenComponents } from '../types';

export interface GlazeParamList {
  /** Shows the latest version unless `versionId` is given. */
  RecipeDetail: { recipeId: string; versionId?: string };
  RecipeEditor: RecipeTarget;
  CompareVersions: { recipeId: string; versionId: string };
  VersionPieces: { versionId: string };
  TileDetail: { tileId: string };
  /** Without `tileId`, a new tile that starts with the given version and firing. */
  TileEditor: { tileId?: string; versionId?: string; firingId?: string } | undefined;
}

export const GLAZE_SCREENS: ScreenComponents<GlazeParamList> = {
  RecipeDetail: RecipeDetailScreen,
  RecipeEditor: RecipeEditorScreen,
  CompareVersions: CompareVersionsScreen,
  VersionPieces: VersionPiecesScreen,
  TileDetail: TileDetailScreen,
  TileEditor: TileEditorScreen,
};
