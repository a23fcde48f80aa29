import { createCatalogItem, type CatalogKind } from '../../services/catalog/catalogItems';
import { EditorSession } from '../../services/drafts/editorSession';
import { loadEditorState } from '../../services/drafts/editorState';
import { listRecipes } from '../../services/glazes/listRecipes';
import { addJournalEntry } from '../../services/journal/journalEntries';
import { createPieces } from '../../services/pieces/createPieces';
import type { PieceValues } from '../../services/pieces/pieceValues';
import type { ServiceContext } from '../../services/serviceContext';
import { movePieces } from '../../services/stages/stageMoves';
import { listStages } from '../../services/stages/stageQueries';
import { SAMPLE_PIECES, type SamplePiece } from './samplePieces';
import type { SampleStudio } from './sampleStudio';

const DAYS_PER_STAGE = 3;

export async function addSamplePieces(studio: SampleStudio): Promise<void> {
  for (const piece of SAMPLE_PIECES) await addPiece(studio, piece);

  studio.setDaysAgo(34);
  await addDraft(studio.context, {
    name: 'Lidded jar idea',
    notes: 'Squat, with a sunken knob. For salt by the stove.',
  });
}

/** Creates the piece, then takes it through each stage up to its own. */
async function addPiece(studio: SampleStudio, piece: SamplePiece): Promise<void> {
  const { context, importPhoto, setDaysAgo } = studio;
  const stages = await listStages(context.database);
  const lastIndex = stages.findIndex(stage => stage.name === piece.stage);
  const visitedStages = stages
    .slice(Math.min(1, lastIndex), lastIndex + 1)
    .filter(stage => stage.kind === 'active' || stage.name === piece.stage);

  let pieceIds: string[] = [];
  for (const [index, stage] of visitedStages.entries()) {
    setDaysAgo(piece.startedDaysAgo - index * DAYS_PER_STAGE);
    if (index === 0) {
      const values = await createValues(studio, piece);
      pieceIds = await createPieces(context, { ...values, stageId: stage.id });
    } else {
      await movePieces(context, { pieceIds, stageId: stage.id });
    }

    const entry = piece.journal?.find(({ stage: stageName }) => stageName === stage.name);
    if (!entry) continue;
    const photos = await Promise.all((entry.photos ?? []).map(importPhoto));
    for (const pieceId of pieceIds) {
      await addJournalEntry(context, { pieceId, text: entry.text, photos });
    }
  }
}

async function createValues(
  { context, importPhoto }: SampleStudio,
  { name, notes = '', price = '', tags = [], glazes = [], ...piece }: SamplePiece,
): Promise<Partial<PieceValues>> {
  const getId = async (kind: CatalogKind, itemName: string): Promise<string> =>
    (await createCatalogItem(context, { kind, name: itemName })).id;
  const recipes = await listRecipes(context.database);

  return {
    name,
    notes,
    price,
    quantity: String(piece.quantity),
    photos: await Promise.all(piece.photos.map(importPhoto)),
    clayBodyId: piece.clay === undefined ? null : await getId('clayBodies', piece.clay),
    locationId: piece.location === undefined ? null : await getId('locations', piece.location),
    tagIds: await Promise.all(tags.map(tag => getId('tags', tag))),
    glazeLayers: glazes
      .flatMap(glaze => recipes.filter(recipe => recipe.name === glaze))
      .map((recipe, index) => ({
        recipeVersionId: recipe.latestVersionId,
        applicationNotes: index === 0 ? 'Dipped, 3 seconds' : 'Brushed on the rim',
      })),
  };
}

async function addDraft(context: ServiceContext, values: Partial<PieceValues>): Promise<void> {
  const state = await loadEditorState(context, {});
  await new EditorSession(context, state).saveDraft({ ...state.initialValues, ...values });
}
