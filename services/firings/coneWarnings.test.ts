import { insertClayBody } from '../../test/builders/catalog';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { insertBatch } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { listConeWarnings } from './coneWarnings';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test.each([
  ['glaze', '10', '5-6', ['tooHot']],
  ['bisque', '6', '06 to 04', ['tooHot']],
  ['glaze', '6-7', '5-6', ['tooHot']],
  ['glaze', '6', '5-6', []],
  ['bisque', '06', '5-6', []],
  ['glaze', 'very hot', '5-6', []],
  ['glaze', '10', 'mid fire', []],
])('type %s to cone %j with clay of cone %j gives %j', async (type, cone, coneRange, expected) => {
  const clayBodyId = await insertClayBody(context, 'Red', coneRange);
  const pieceIds = await insertBatch(context, 2, { clayBodyId });

  const warnings = await listConeWarnings(context.database, { type, cone, pieceIds });

  expect(warnings.map(warning => warning.problem)).toEqual(expected);
});

test.each([
  ['glaze', '10', ['tooHot']],
  ['glaze', '06', ['tooCool']],
  ['glaze', '5', []],
  ['glaze', '6', []],
  ['bisque', '06', []],
  ['other', '018', []],
])('type %s to cone %j with a cone 5–6 glaze gives %j', async (type, cone, expected) => {
  const { versionId } = await insertRecipe(context, { coneRange: '5–6' });
  const pieceIds = await insertBatch(context, 2);
  await insertPieceGlazes(context, pieceIds, [versionId]);

  const warnings = await listConeWarnings(context.database, { type, cone, pieceIds });

  expect(warnings.map(warning => warning.problem)).toEqual(expected);
});

test('a warning counts each loaded piece once, however many layers it has', async () => {
  const { versionId } = await insertRecipe(context, { name: 'Shino', coneRange: '10' });
  const pieceIds = await insertBatch(context, 3);
  await insertPieceGlazes(context, pieceIds, [versionId, versionId]);

  const warnings = await listConeWarnings(context.database, {
    type: 'glaze',
    cone: '6',
    pieceIds: pieceIds.slice(1),
  });

  expect(warnings).toMatchObject([{ name: 'Shino', pieceCount: 2 }]);
});
