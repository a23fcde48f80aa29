import type { z } from 'zod';
import {
  clayBodyRowSchema,
  locationRowSchema,
  stageRowSchema,
  tagRowSchema,
} from './tables/catalog';
import { checkRowSchema } from './tables/checks';
import { firingPieceRowSchema, firingRowSchema } from './tables/firings';
import {
  glazeRecipeRowSchema,
  materialMatchRowSchema,
  pieceGlazeRowSchema,
  recipeVersionRowSchema,
  testTileRowSchema,
} from './tables/glazes';
import { eventStockRowSchema, marketEventRowSchema, saleRowSchema } from './tables/markets';
import { photoCleanupRowSchema, photoRowSchema } from './tables/photos';
import { journalEntryRowSchema, pieceRowSchema, pieceTagRowSchema } from './tables/pieces';
import { settingsRowSchema } from './tables/settings';

/** The row schema of every table. A table follows the tables that it references. */
export const ROW_SCHEMAS = {
  settings: settingsRowSchema,
  photoCleanupQueue: photoCleanupRowSchema,
  stages: stageRowSchema,
  clayBodies: clayBodyRowSchema,
  locations: locationRowSchema,
  tags: tagRowSchema,
  firings: firingRowSchema,
  glazeRecipes: glazeRecipeRowSchema,
  recipeVersions: recipeVersionRowSchema,
  materialMatches: materialMatchRowSchema,
  testTiles: testTileRowSchema,
  pieces: pieceRowSchema,
  pieceTags: pieceTagRowSchema,
  pieceGlazes: pieceGlazeRowSchema,
  journalEntries: journalEntryRowSchema,
  photos: photoRowSchema,
  checks: checkRowSchema,
  firingPieces: firingPieceRowSchema,
  marketEvents: marketEventRowSchema,
  eventStock: eventStockRowSchema,
  sales: saleRowSchema,
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type TableRow<Table extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Table]>;
