import { deleteDraft } from '../../services/drafts/draftRecords';
import {
  addJournalEntry,
  deleteJournalEntry,
  updateJournalEntry,
} from '../../services/journal/journalEntries';
import { createPieces } from '../../services/pieces/createPieces';
import { deletePieces } from '../../services/pieces/deletePieces';
import type { PieceValues } from '../../services/pieces/pieceValues';
import { editPieces } from '../../services/selection/editPieces';
import { movePieces } from '../../services/stages/stageMoves';
import { insertDraft, openEditor } from '../builders/drafts';
import { importTestPhoto } from '../builders/photos';
import type { TestContext } from '../testContext';
import { SAVED_PIECES, type CommandInput, type StudioCommand } from './studioCommand';

async function buildPieceValues(
  context: TestContext,
  { number, text, pickOptionalId }: CommandInput,
): Promise<Partial<PieceValues>> {
  const tagId = await pickOptionalId('tags');
  const recipeVersionId = await pickOptionalId('recipeVersions');
  return {
    name: text,
    notes: text,
    price: String(number),
    clayBodyId: await pickOptionalId('clayBodies'),
    locationId: await pickOptionalId('locations'),
    tagIds: tagId === null ? [] : [tagId],
    glazeLayers: recipeVersionId === null ? [] : [{ recipeVersionId, applicationNotes: text }],
    photos: [await importTestPhoto(context), await importTestPhoto(context)],
  };
}

/** Creates a piece or a batch in a stage that matches `stageCondition`. */
function createPiecesCommand(stageCondition: string): StudioCommand {
  return async (context, input) =>
    createPieces(context, {
      ...(await buildPieceValues(context, input)),
      stageId: await input.pickId(`stages WHERE ${stageCondition}`),
      quantity: input.pickValue(['1', '3']),
    });
}

export const PIECE_COMMANDS: Record<string, StudioCommand> = {
  createActivePieces: createPiecesCommand(`kind = 'active'`),
  createFireablePieces: createPiecesCommand('firingRole IS NOT NULL'),
  createFinishedPieces: createPiecesCommand(`kind = 'finished'`),
  async updatePiece(context, input) {
    const pieceId = await input.pickId(SAVED_PIECES);
    const { session, values } = await openEditor(context, { pieceId });
    await session.savePieces({ ...values, ...(await buildPieceValues(context, input)) });
  },
  deletePiece: async (context, { pickId }) => deletePieces(context, [await pickId(SAVED_PIECES)]),
  movePiece: async (context, { pickId }) =>
    movePieces(context, {
      pieceIds: [await pickId(SAVED_PIECES)],
      stageId: await pickId('stages'),
    }),
  editPieces: async (context, { pickId, pickOptionalId }) =>
    editPieces(context, {
      pieceIds: [await pickId(SAVED_PIECES)],
      edit: { field: 'locationId', value: await pickOptionalId('locations') },
    }),
  async saveDraft(context, input) {
    const pieceId = (await input.pickOptionalId(SAVED_PIECES)) ?? undefined;
    const values = { ...(await buildPieceValues(context, input)), price: input.text };
    await insertDraft(context, values, { pieceId });
  },
  deleteDraft: async (context, { pickId }) =>
    deleteDraft(context, await pickId('pieces WHERE isDraft = 1')),
  addJournalEntry: async (context, { text, pickId }) =>
    addJournalEntry(context, {
      pieceId: await pickId(SAVED_PIECES),
      text,
      photos: [await importTestPhoto(context)],
    }),
  updateJournalEntry: async (context, { text, pickId }) =>
    updateJournalEntry(context, { entryId: await pickId('journalEntries'), text, photos: [] }),
  deleteJournalEntry: async (context, { pickId }) =>
    deleteJournalEntry(context, await pickId('journalEntries')),
};
