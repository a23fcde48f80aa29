import { resolveMaterial } from '../../domain/materials/materialCatalog';
import { createTestContext, relaunchContext } from '../../test/testContext';
import type { ServiceContext } from '../serviceContext';
import { getMaterialMatches, setMaterialMatch } from './materialMatches';

async function getAnalysisName({ database }: ServiceContext, material: string) {
  return resolveMaterial(material, await getMaterialMatches(database))?.analysis.name;
}

test('a match applies to other spellings of the name', async () => {
  const context = await createTestContext();

  await setMaterialMatch(context, { material: 'Wood ash', analysisName: 'Whiting' });

  expect(await getAnalysisName(context, 'ASH, WOOD')).toBe('Whiting');
});

test('a match survives a relaunch', async () => {
  const context = await createTestContext();
  await setMaterialMatch(context, { material: '草木灰', analysisName: 'Whiting' });

  expect(await getAnalysisName(await relaunchContext(context), '草木灰')).toBe('Whiting');
});

test('a second match replaces the first', async () => {
  const context = await createTestContext();
  await setMaterialMatch(context, { material: 'Wood ash', analysisName: 'Whiting' });

  await setMaterialMatch(context, { material: 'wood ash', analysisName: 'Dolomite' });

  expect(await getAnalysisName(context, 'Wood ash')).toBe('Dolomite');
});

test('removing a match restores the built-in analysis', async () => {
  const context = await createTestContext();
  await setMaterialMatch(context, { material: 'Ball clay', analysisName: 'Redart' });

  await setMaterialMatch(context, { material: 'Ball clay', analysisName: null });

  expect(await getAnalysisName(context, 'Ball clay')).toBe('OM-4 Ball Clay');
});

test('a match to an analysis that does not exist is refused', async () => {
  const context = await createTestContext();

  await expect(
    setMaterialMatch(context, { material: 'Wood ash', analysisName: 'Missing' }),
  ).rejects.toMatchObject({ code: 'RECORD_NOT_FOUND' });
});
