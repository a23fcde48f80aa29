import { EditorSession } from '../../services/drafts/editorSession';
import { loadEditorState, type EditorTarget } from '../../services/drafts/editorState';
import { listDrafts } from '../../services/drafts/listDrafts';
import { requireRow } from '../../services/errors/serviceError';
import type { PieceValues } from '../../services/pieces/pieceValues';
import type { ServiceContext } from '../../services/serviceContext';
import { insertPiece } from './pieces';

/** Opens the piece editor without its screen. `values` is what the form starts with. */
export async function openEditor(
  context: ServiceContext,
  target: EditorTarget = {},
): Promise<{ session: EditorSession; values: PieceValues }> {
  const state = await loadEditorState(context, target);
  return { session: new EditorSession(context, state), values: state.initialValues };
}

/** Opens the editor, makes `changes`, and leaves. Returns the id of the newest draft. */
export async function insertDraft(
  context: ServiceContext,
  changes: Partial<PieceValues>,
  target: EditorTarget = {},
): Promise<string> {
  const { session, values } = await openEditor(context, target);
  await session.saveDraft({ ...values, ...changes });
  const [draft] = await listDrafts(context);
  return requireRow(draft, 'inserted draft').id;
}

export function insertDraftRow(context: ServiceContext): Promise<string> {
  return insertPiece(context, { isDraft: 1, serialNumber: null });
}
