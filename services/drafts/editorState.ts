import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countRows } from '../../database/statements';
import type { PieceRow } from '../../database/tables/pieces';
import type { Platform } from '../../platform/platform';
import { requireRow } from '../errors/serviceError';
import { getBlankPieceValues } from '../pieces/createPieces';
import { getSavedPiece, loadPieceValues, type SavedPieceRow } from '../pieces/pieceRecords';
import { pickFields, type PieceField, type PieceValues } from '../pieces/pieceValues';
import { hasMovedSince } from '../pieces/updatePiece';
import type { ServiceContext } from '../serviceContext';
import { readDraftValues } from './draftRecords';

/** At most one id is set. With none, the editor starts a blank piece. */
export interface EditorTarget {
  pieceId?: string;
  draftId?: string;
  /** A saved piece to make another of. */
  templatePieceId?: string;
}

export interface EditorState {
  /** The draft that the editor resumes. */
  draftId: string | null;
  /** The saved piece that the editor changes, or null for a new piece. */
  source: (SavedPieceRow & { hasSale: boolean }) | null;
  /** A field counts as edited while it differs from these. */
  baseValues: PieceValues;
  initialValues: PieceValues;
}

/** What describes the design of a piece, as opposed to the one pot and its whereabouts. */
const TEMPLATE_FIELDS: PieceField[] = [
  'name',
  'clayBodyId',
  'glazeLayers',
  'tagIds',
  'price',
  'notes',
];

export async function loadEditorState(
  context: ServiceContext,
  { pieceId, draftId, templatePieceId }: EditorTarget,
): Promise<EditorState> {
  if (pieceId !== undefined) return loadEditState(context, pieceId);
  if (draftId !== undefined) return loadDraftState(context, draftId);

  const { database, platform } = context;
  const values = {
    ...(await getBlankPieceValues(database)),
    ...(templatePieceId !== undefined && (await loadTemplate(database, platform, templatePieceId))),
  };
  return { draftId: null, source: null, baseValues: values, initialValues: values };
}

async function loadTemplate(
  executor: SqlExecutor,
  platform: Platform,
  pieceId: string,
): Promise<Partial<PieceValues>> {
  const piece = await getSavedPiece(executor, pieceId);
  return pickFields(await loadPieceValues(executor, platform, piece), TEMPLATE_FIELDS);
}

async function loadDraftState(context: ServiceContext, draftId: string): Promise<EditorState> {
  const { database, platform } = context;
  const draft = requireRow(await findDraft(database, sql`id = ${draftId}`), `draftId ${draftId}`);
  if (draft.sourcePieceId !== null) return loadEditState(context, draft.sourcePieceId);

  const { values } = await readDraftValues(database, platform, draft);
  const baseValues = await getBlankPieceValues(database);
  return { draftId, source: null, baseValues, initialValues: values };
}

/** Lays the edited fields of the piece's draft, if it has one, over the piece as it is now. */
async function loadEditState(
  { database, platform }: ServiceContext,
  pieceId: string,
): Promise<EditorState> {
  const piece = await getSavedPiece(database, pieceId);
  const hasSale = (await countRows(database, sql`sales WHERE pieceId = ${pieceId}`)) > 0;
  const source = { ...piece, hasSale };
  const baseValues = await loadPieceValues(database, platform, piece);
  const draft = await findDraft(database, sql`sourcePieceId = ${pieceId}`);
  if (!draft) return { draftId: null, source, baseValues, initialValues: baseValues };

  const { values, editedFields, sourceStage } = await readDraftValues(database, platform, draft);
  const initialValues = { ...baseValues, ...pickFields(values, editedFields) };
  if (sourceStage && hasMovedSince(piece, sourceStage)) initialValues.stageId = piece.stageId;
  return { draftId: draft.id, source, baseValues, initialValues };
}

function findDraft(executor: SqlExecutor, condition: Sql): Promise<PieceRow | undefined> {
  return executor.queryFirst<PieceRow>(
    sql`SELECT * FROM pieces WHERE isDraft = 1 AND ${condition}`,
  );
}
