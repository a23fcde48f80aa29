import { FIRING_OUTCOMES, FIRING_TYPES } from '../../domain/firings';
import { MATERIAL_ANALYSES } from '../../domain/materials/materialCatalog';
import { STAGE_COLORS, STAGE_KINDS } from '../../domain/stages';
import { deleteCatalogItem, saveCatalogItem } from '../../services/catalog/editCatalog';
import { deleteCheck, setCheckDone } from '../../services/checks/checkCommands';
import { setMaterialMatch } from '../../services/chemistry/materialMatches';
import { deleteFiring } from '../../services/firings/firingCommands';
import { listFiringPieceIds } from '../../services/firings/firingPieces';
import { unloadFiring } from '../../services/firings/unloadFiring';
import { deleteRecipe, setRecipeArchived } from '../../services/glazes/removeRecipe';
import { createRecipeVersion } from '../../services/glazes/saveRecipe';
import { deleteTile } from '../../services/glazes/saveTile';
import { changeCurrency } from '../../services/settings/changeCurrency';
import { createStage, deleteStage, reorderStage } from '../../services/stages/editStages';
import { planCheck } from '../builders/checks';
import { insertFiring } from '../builders/firings';
import { buildRecipe, insertRecipe, insertTile } from '../builders/glazes';
import { importTestPhoto } from '../builders/photos';
import { SAVED_PIECES, type StudioCommand } from './studioCommand';

const CATALOG_KINDS = ['clayBodies', 'locations', 'tags'] as const;
const FIREABLE_PIECES = `${SAVED_PIECES} AND stageId IN (SELECT id FROM stages WHERE firingRole IS NOT NULL)`;

function createCatalogCommand(kind: (typeof CATALOG_KINDS)[number]): StudioCommand {
  return (context, { text }) =>
    saveCatalogItem(context, { kind, name: text, coneRange: '5-6', notes: text });
}

export const STUDIO_COMMANDS: Record<string, StudioCommand> = {
  changeCurrency: (context, { pickValue }) =>
    changeCurrency(context, pickValue(['EUR', 'JPY', 'KWD'])),
  createClayBody: createCatalogCommand('clayBodies'),
  createLocation: createCatalogCommand('locations'),
  createTag: createCatalogCommand('tags'),
  async deleteCatalogItem(context, { pickId, pickValue }) {
    const kind = pickValue(CATALOG_KINDS);
    await deleteCatalogItem(context, { kind, id: await pickId(kind) });
  },
  createStage: (context, { text, pickValue }) =>
    createStage(context, { name: text, kind: pickValue(STAGE_KINDS), color: STAGE_COLORS.blue }),
  reorderStage: async (context, { pickId }) =>
    reorderStage(context, { stageId: await pickId('stages'), offset: 1 }),
  deleteStage: async (context, { pickId }) => deleteStage(context, await pickId('stages')),

  createCheck: async (context, { text, pickOptionalId }) =>
    planCheck(context, { title: text, pieceId: await pickOptionalId(SAVED_PIECES) }),
  completeCheck: async (context, { pickId }) =>
    setCheckDone(context, { checkId: await pickId('checks'), isDone: true }),
  deleteCheck: async (context, { pickId }) => deleteCheck(context, await pickId('checks')),

  createFiring: async (context, { text, pickId, pickValue }) =>
    insertFiring(context, {
      type: pickValue(FIRING_TYPES),
      notes: text,
      pieceIds: [await pickId(FIREABLE_PIECES)],
    }),
  async unloadFiring(context, { text, pickId, pickValue }) {
    const firingId = await pickId('firings');
    const pieceId = pickValue(await listFiringPieceIds(context.database, firingId));
    const result = { outcome: pickValue(FIRING_OUTCOMES), failureReason: text };
    await unloadFiring(context, { firingId, results: { [pieceId]: result } });
  },
  deleteFiring: async (context, { pickId }) => deleteFiring(context, await pickId('firings')),

  createRecipe: (context, { text, pickValue }) =>
    insertRecipe(context, { name: text, kind: pickValue(['mixed', 'commercial'] as const) }),
  createRecipeVersion: async (context, { number, text, pickId }) =>
    createRecipeVersion(context, {
      recipeId: await pickId('glazeRecipes'),
      values: buildRecipe({ name: text, additions: [{ material: text, percent: number / 1000 }] }),
    }),
  archiveRecipe: async (context, { pickId }) =>
    setRecipeArchived(context, { recipeId: await pickId('glazeRecipes'), isArchived: true }),
  deleteRecipe: async (context, { pickId }) => deleteRecipe(context, await pickId('glazeRecipes')),
  createTile: async (context, { number, text, pickId, pickOptionalId, pickValue }) =>
    insertTile(context, await pickId('recipeVersions'), {
      tileCode: pickValue(['', text, `T${number}`]),
      firingId: await pickOptionalId('firings'),
      rating: pickValue([null, 1, 5, 4]),
      photos: [await importTestPhoto(context)],
    }),
  deleteTile: async (context, { pickId }) => deleteTile(context, await pickId('testTiles')),
  matchMaterial: (context, { number, pickValue }) =>
    setMaterialMatch(context, {
      material: `Local clay ${number}`,
      analysisName: pickValue(MATERIAL_ANALYSES).name,
    }),
};
