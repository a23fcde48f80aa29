import { Mutex } from 'async-mutex';
import { createPieces } from '../pieces/createPieces';
import { listEditedFields, type PieceValues } from '../pieces/pieceValues';
import { updatePiece } from '../pieces/updatePiece';
import type { ServiceContext } from '../serviceContext';
import { deleteDraft, writeDraft } from './draftRecords';
import type { EditorState } from './editorState';

/**
 * The writes of one open piece editor. They run one at a time, and none runs after a successful
 * save or discard. So a late autosave cannot recreate the draft, and a double tap saves once.
 */
export class EditorSession {
  private readonly mutex = new Mutex();
  private readonly draftId: string;
  private lastDraftValues: PieceValues;
  private hasDraft: boolean;
  private isClosed = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly state: EditorState,
  ) {
    this.draftId = state.draftId ?? context.platform.createId();
    this.lastDraftValues = state.initialValues;
    this.hasDraft = state.draftId !== null;
  }

  /** Writes only if `values` changed since the last call. Resolves to whether a draft exists. */
  saveDraft(values: PieceValues): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return false;
      if (listEditedFields(values, this.lastDraftValues).length === 0) return this.hasDraft;

      const { context, draftId, state } = this;
      const editedFields = listEditedFields(values, state.baseValues);
      if (editedFields.length === 0) await deleteDraft(context, draftId);
      else await writeDraft(context, { draftId, source: state.source, values, editedFields });
      this.lastDraftValues = values;
      this.hasDraft = editedFields.length > 0;
      return this.hasDraft;
    });
  }

  /** Resolves to the ids of the saved pieces, or to null if the session had already ended. */
  savePieces(values: PieceValues): Promise<string[] | null> {
    return this.runFinalWrite(async () => {
      const { source, baseValues } = this.state;
      if (!source) return createPieces(this.context, values, this.draftId);

      const editedFields = listEditedFields(values, baseValues);
      await updatePiece(this.context, { source, values, editedFields });
      return [source.id];
    });
  }

  async discardDraft(): Promise<void> {
    await this.runFinalWrite(() => deleteDraft(this.context, this.draftId));
  }

  private runFinalWrite<Result>(operation: () => Promise<Result>): Promise<Result | null> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return null;
      const result = await operation();
      this.isClosed = true;
      return result;
    });
  }
}
