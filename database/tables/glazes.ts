import { z } from 'zod';
import { RECIPE_KINDS } from '../../domain/recipeSchemas';
import { flagColumn, idColumn, instantColumn } from './columns';

export const glazeRecipeRowSchema = z.strictObject({
  id: idColumn,
  name: z.string(),
  kind: z.enum(RECIPE_KINDS),
  brand: z.string().nullable(),
  coneRange: z.string().nullable(),
  isArchived: flagColumn,
});
export type GlazeRecipeRow = z.infer<typeof glazeRecipeRowSchema>;

export const recipeVersionRowSchema = z.strictObject({
  id: idColumn,
  recipeId: idColumn,
  versionNumber: z.int().positive(),
  /** JSON: `[{ material, percent }]`. */
  ingredientsJson: z.string(),
  /** JSON: `[{ material, percent }]`. */
  additionsJson: z.string(),
  notes: z.string(),
  createdAt: instantColumn,
});
export type RecipeVersionRow = z.infer<typeof recipeVersionRowSchema>;

export const pieceGlazeRowSchema = z.strictObject({
  pieceId: idColumn,
  /** 1 for the layer that touches the clay. */
  layer: z.int().positive(),
  recipeVersionId: idColumn,
  applicationNotes: z.string(),
});

export const testTileRowSchema = z.strictObject({
  id: idColumn,
  tileCode: z.string(),
  recipeVersionId: idColumn,
  clayBodyId: idColumn.nullable(),
  firingId: idColumn.nullable(),
  /** Null until the tile is fired and rated. */
  rating: z.int().min(1).max(5).nullable(),
  result: z.string(),
  createdAt: instantColumn,
});
export type TestTileRow = z.infer<typeof testTileRowSchema>;

/** The user's choice of a built-in analysis for a material name. */
export const materialMatchRowSchema = z.strictObject({
  materialKey: z.string().min(1),
  analysisName: z.string().min(1),
});

export const GLAZE_STATEMENTS = [
  `CREATE TABLE glazeRecipes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('mixed', 'commercial')),
    brand TEXT,
    coneRange TEXT,
    isArchived INTEGER NOT NULL CHECK (isArchived IN (0, 1))
  ) STRICT`,
  `CREATE TABLE recipeVersions (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES glazeRecipes (id) ON DELETE CASCADE,
    versionNumber INTEGER NOT NULL,
    ingredientsJson TEXT NOT NULL CHECK (json_valid(ingredientsJson)),
    additionsJson TEXT NOT NULL CHECK (json_valid(additionsJson)),
    notes TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (recipeId, versionNumber)
  ) STRICT`,
  `CREATE TABLE pieceGlazes (
    pieceId TEXT NOT NULL REFERENCES pieces (id) ON DELETE CASCADE,
    layer INTEGER NOT NULL,
    recipeVersionId TEXT NOT NULL REFERENCES recipeVersions (id),
    applicationNotes TEXT NOT NULL,
    PRIMARY KEY (pieceId, layer)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX pieceGlazesByVersion ON pieceGlazes (recipeVersionId)`,
  `CREATE TABLE testTiles (
    id TEXT PRIMARY KEY,
    tileCode TEXT NOT NULL,
    recipeVersionId TEXT NOT NULL REFERENCES recipeVersions (id),
    clayBodyId TEXT REFERENCES clayBodies (id) ON DELETE SET NULL,
    firingId TEXT REFERENCES firings (id) ON DELETE SET NULL,
    rating INTEGER CHECK (rating BETWEEN 1 AND 5),
    result TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX testTilesByVersion ON testTiles (recipeVersionId, rating, createdAt, id)`,
  `CREATE INDEX testTilesByClayBody ON testTiles (clayBodyId, createdAt)`,
  `CREATE INDEX testTilesByFiring ON testTiles (firingId)`,
  `CREATE INDEX testTilesByCreation ON testTiles (createdAt)`,
  `CREATE TABLE materialMatches (
    materialKey TEXT PRIMARY KEY,
    analysisName TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
];
