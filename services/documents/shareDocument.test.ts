import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { insertEvent, insertStock, sellPieces } from '../../test/builders/markets';
import { importTestPhoto } from '../../test/builders/photos';
import { createTestContext, type TestContext } from '../../test/testContext';
import { createTestPlatform, TEST_LOCALE } from '../../test/testPlatform';
import { getPhotoPath } from '../photos/photoPaths';
import { replacePhotos } from '../photos/photoRows';
import { shareDocument, type DocumentKind } from './shareDocument';

const KINDS: DocumentKind[] = ['packingList', 'priceCards'];

let context: TestContext;
let eventId: string;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await insertEvent(context);
});

async function generateHtml(kind: DocumentKind): Promise<string> {
  await shareDocument(context, { eventId, kind });
  return context.device.pdfGenerator.requests.at(-1)?.html ?? '';
}

async function generateText(kind: DocumentKind): Promise<string> {
  return (await generateHtml(kind)).replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

/** Gives all the pieces one shared photo file, and returns its path. */
async function addCoverPhoto(ownerIds: string[]): Promise<string> {
  const photo = await importTestPhoto(context);
  await replacePhotos(context.database, context.platform, {
    ownerColumn: 'pieceId',
    ownerIds,
    photos: [photo],
  });
  return getPhotoPath(context.device.fileStore, photo.fileName);
}

describe('packing list', () => {
  test('shows a batch with its numbers, quantity and value', async () => {
    await insertStock(context, eventId, { pieceCount: 3 });

    expect(await generateText('packingList')).toContain('No. 1–3 Mug 3 × $38.00 $114.00');
  });

  test('totals the priced pieces and counts the others', async () => {
    await insertStock(context, eventId, { price: 3800, pieceCount: 2 });
    await insertStock(context, eventId, { price: null });

    expect(await generateText('packingList')).toContain('3 pieces Worth $76.00 1 with no price');
  });

  test('makes one thumbnail for a photo that pieces share', async () => {
    const mugIds = await insertStock(context, eventId, { pieceCount: 3 });
    const bowlIds = await insertStock(context, eventId, { name: 'Bowl' });
    await addCoverPhoto([...mugIds, ...bowlIds]);
    const calls = context.platform.appProcess.recordCalls();

    await generateHtml('packingList');

    expect(calls.filter(call => call.name === 'imageResizer.createDataUri')).toHaveLength(1);
  });

  test('keeps the other thumbnails if one photo file is missing', async () => {
    const missingPath = await addCoverPhoto(await insertStock(context, eventId));
    await addCoverPhoto(await insertStock(context, eventId, { name: 'Bowl' }));
    context.device.files.remove(missingPath);

    expect((await generateHtml('packingList')).match(/src="data:image\/jpeg/g)).toHaveLength(1);
  });
});

describe('price cards', () => {
  test('a card names its glazes without version numbers', async () => {
    const pieceIds = await insertStock(context, eventId);
    const recipes = [await insertRecipe(context), await insertRecipe(context, { name: 'Shino' })];
    await insertPieceGlazes(
      context,
      pieceIds,
      recipes.map(recipe => recipe.versionId),
    );

    expect(await generateText('priceCards')).toContain('Mug Tenmoku + Shino $38 No. 1');
  });

  test('the sixteenth card starts a second page', async () => {
    await insertStock(context, eventId, { pieceCount: 16 });

    expect(await generateText('priceCards')).toMatch(/No\. 15 .*Page 1 of 2 .*No\. 16 /);
  });
});

test.each(KINDS)('%s leaves out sold stock', async kind => {
  await insertStock(context, eventId);
  await sellPieces(context, await insertStock(context, eventId, { name: 'Teapot' }), { eventId });

  expect(await generateText(kind)).not.toContain('Teapot');
});

test.each(KINDS)('%s prints markup in names as text', async kind => {
  eventId = await insertEvent(context, { name: '</title><script>', venue: '<script>' });
  await insertStock(context, eventId, { name: '<script>' });

  expect(await generateHtml(kind)).not.toContain('<script>');
});

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('region %s prints on %s', async (regionCode, paperSize) => {
  context = await createTestContext(createTestPlatform({ locale: { ...TEST_LOCALE, regionCode } }));
  eventId = await insertEvent(context);
  await insertStock(context, eventId);

  await generateHtml('priceCards');

  expect(context.device.pdfGenerator.requests).toMatchObject([{ paperSize }]);
});

test.each([
  ['Marché d’été', 'Price cards - Marché d’été.pdf'],
  ['../a/b: 50% #1?', 'Price cards - a b 50 1.pdf'],
  ['陶'.repeat(200), `Price cards - ${'陶'.repeat(46)}.pdf`],
])('the event name %j gives a safe file name', async (name, expectedName) => {
  eventId = await insertEvent(context, { name });
  await insertStock(context, eventId);

  await generateHtml('priceCards');

  expect(context.device.shareSheet.sharedFiles).toMatchObject([{ name: expectedName }]);
});

test('a second PDF leaves the first in place under the exports directory', async () => {
  await insertStock(context, eventId);

  await generateHtml('priceCards');
  await generateHtml('priceCards');

  expect(context.device.files.listFiles('/cache/exports')).toHaveLength(2);
});

test('refuses an event with no pending stock', async () => {
  await expect(generateHtml('packingList')).rejects.toMatchObject({
    code: 'DOCUMENT_HAS_NO_STOCK',
  });
});
