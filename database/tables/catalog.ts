import { z } from 'zod';
import { FIRING_ROLES, STAGE_KINDS } from '../../domain/stages';
import { idColumn } from './columns';

export const stageRowSchema = z.strictObject({
  id: idColumn,
  name: z.string(),
  sortIndex: z.int(),
  kind: z.enum(STAGE_KINDS),
  firingRole: z.enum(FIRING_ROLES).nullable(),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
});
export type StageRow = z.infer<typeof stageRowSchema>;

export const clayBodyRowSchema = z.strictObject({
  id: idColumn,
  name: z.string(),
  coneRange: z.string().nullable(),
  notes: z.string(),
});

export const locationRowSchema = z.strictObject({ id: idColumn, name: z.string() });

export const tagRowSchema = z.strictObject({
  id: idColumn,
  name: z.string(),
  /** `normalizeName(name)`. */
  normalizedName: z.string(),
  /** `foldSearchText(name)`. */
  searchText: z.string(),
});

export const CATALOG_STATEMENTS = [
  `CREATE TABLE stages (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('active', 'finished', 'sold', 'failed')),
    firingRole TEXT UNIQUE CHECK (firingRole IN ('dry', 'bisqued', 'glazed')),
    color TEXT NOT NULL,
    CHECK (firingRole IS NULL OR kind = 'active')
  ) STRICT`,
  `CREATE TABLE clayBodies (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    coneRange TEXT,
    notes TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE locations (id TEXT PRIMARY KEY, name TEXT NOT NULL) STRICT`,
  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL UNIQUE,
    searchText TEXT NOT NULL
  ) STRICT`,
];
