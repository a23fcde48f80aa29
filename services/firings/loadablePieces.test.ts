import { insertFiring } from '../../test/builders/firings';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { getFiringEditorState } from './firingDetail';
import { listLoadableGroups, listWaitingPieceIds } from './loadablePieces';
import { unloadFiring } from './unloadFiring';

let context;
let idsByStage;

beforeEach(async () => {
  context = await createTestContext();
  idsByStage = {};
  for (const stageName of ['Wet', 'Dry', 'Bisqued', 'Glazed', 'Finished']) {
    idsByStage[stageName] = await insertPiece(context, { name: stageName, stageName });
  }
});

async function listOfferedNames(overrides = {}) {
  const filter = {
    firingId: null,
    isUnloaded: false,
    includedIds: [],
    searchText: '',
    ...overrides,
  };
  const page = await listLoadableGroups(context.database, filter, null);
  return page.items.map(group => group.name);
}

test('offers dry, bisqued and glazed pieces', async () => {
  expect(await listOfferedNames()).toEqual(['Glazed', 'Bisqued', 'Dry']);
});

test('leaves out a piece in another firing until that is unloaded', async () => {
  const firingId = await insertFiring(context, { pieceIds: [idsByStage.Dry] });
  expect(await listOfferedNames()).not.toContain('Dry');

  await unloadFiring(context, { firingId, results: {} });

  expect(await listOfferedNames()).toContain('Dry');
});

test('offers an included piece whatever its stage', async () => {
  expect(await listOfferedNames({ includedIds: [idsByStage.Wet] })).toContain('Wet');
});

test('offers an unloaded firing only its own pieces', async () => {
  expect(await listOfferedNames({ isUnloaded: true, includedIds: [idsByStage.Finished] })).toEqual([
    'Finished',
  ]);
});

test('a search applies to included pieces too', async () => {
  expect(await listOfferedNames({ searchText: 'dry', includedIds: [idsByStage.Wet] })).toEqual([
    'Dry',
  ]);
});

test.each([
  ['bisque', ['Dry']],
  ['glaze', ['Glazed']],
  ['other', []],
])('"Add all" for type %s takes the stages %j', async (type, stageNames) => {
  const pieceIds = await listWaitingPieceIds(context.database, { type, firingId: null });

  expect(pieceIds).toEqual(stageNames.map(stageName => idsByStage[stageName]));
});

test('a new firing is a glaze firing if more glazed than dry pieces are waiting', async () => {
  await insertPiece(context, { stageName: 'Glazed' });

  expect((await getFiringEditorState(context, {})).values.type).toBe('glaze');
});

test.each([
  ['Dry', 'bisque'],
  ['Bisqued', 'glaze'],
])('a new firing for a piece in %s has type %s', async (stageName, type) => {
  const { values } = await getFiringEditorState(context, { pieceIds: [idsByStage[stageName]] });

  expect(values.type).toBe(type);
});
