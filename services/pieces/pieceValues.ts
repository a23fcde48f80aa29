import { z } from 'zod';
import { createOptionalAmountSchema, nameSchema, notesSchema } from '../../domain/inputSchemas';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import type { MoneyFormat } from '../../domain/money';
import { glazeLayerSchema, type GlazeLayer } from '../glazes/pieceGlazes';
import { photoListSchema, type PhotoFile } from '../photos/photoRows';

/** The fields of the piece editor. Text is as typed. */
export interface PieceValues {
  name: string;
  stageId: string;
  clayBodyId: string | null;
  locationId: string | null;
  tagIds: string[];
  glazeLayers: GlazeLayer[];
  /** The first is the cover. */
  photos: PhotoFile[];
  price: string;
  quantity: string;
  notes: string;
}

export type PieceField = keyof PieceValues;

export const PIECE_FIELDS = Object.keys(createBlankPieceValues('')) as PieceField[];

interface ParsedPieceValues extends Omit<PieceValues, 'price' | 'quantity'> {
  price: number | null;
  quantity: number;
}

export const batchSizeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d+$/, 'BATCH_SIZE_OUT_OF_RANGE')
  .transform(Number)
  .refine(quantity => quantity >= 1 && quantity <= MAX_BATCH_SIZE, 'BATCH_SIZE_OUT_OF_RANGE');

export function createPieceSchema(format: MoneyFormat): z.ZodType<ParsedPieceValues, PieceValues> {
  return z.object({
    name: nameSchema,
    stageId: z.string(),
    clayBodyId: z.string().nullable(),
    locationId: z.string().nullable(),
    tagIds: z.array(z.string()),
    glazeLayers: z.array(glazeLayerSchema),
    photos: photoListSchema,
    price: createOptionalAmountSchema(format),
    quantity: batchSizeSchema,
    notes: notesSchema,
  });
}

export function createBlankPieceValues(stageId: string): PieceValues {
  return {
    name: '',
    stageId,
    clayBodyId: null,
    locationId: null,
    tagIds: [],
    glazeLayers: [],
    photos: [],
    price: '',
    quantity: '1',
    notes: '',
  };
}

/** The fields in which `values` differs from `baseValues`. */
export function listEditedFields(values: PieceValues, baseValues: PieceValues): PieceField[] {
  const keys = createComparisonKeys(values);
  const baseKeys = createComparisonKeys(baseValues);
  return PIECE_FIELDS.filter(field => keys[field] !== baseKeys[field]);
}

export function pickFields<Values>(
  values: Values,
  fields: readonly (keyof Values)[],
): Partial<Values> {
  return Object.fromEntries(fields.map(field => [field, values[field]])) as Partial<Values>;
}

function createComparisonKeys(values: PieceValues): Record<PieceField, string | null> {
  return {
    ...values,
    tagIds: [...values.tagIds].sort().join(),
    photos: values.photos.map(photo => photo.fileName).join(),
    glazeLayers: JSON.stringify(
      values.glazeLayers.map(layer => [layer.recipeVersionId, layer.applicationNotes]),
    ),
  };
}
