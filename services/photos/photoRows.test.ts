import { hasPhotoFile, importTestPhoto } from '../../test/builders/photos';
import { insertBatch, insertPiece } from '../../test/builders/pieces';
import { createTestContext, type TestContext } from '../../test/testContext';
import { listPieceGroups } from '../pieces/pieceGroups';
import { matchPieceFilter } from '../pieces/pieceFilter';
import { removeUnreferencedPhotoFiles } from './photoCleanup';
import { listPhotos, replacePhotos, type PhotoFile } from './photoRows';

async function setPiecePhotos(context: TestContext, ownerIds: string[], photos: PhotoFile[]) {
  await context.database.runTransaction(transaction =>
    replacePhotos(transaction, context.platform, { ownerColumn: 'pieceId', ownerIds, photos }),
  );
  await removeUnreferencedPhotoFiles(context);
}

async function createPieceWithTwoPhotos() {
  const context = await createTestContext();
  const pieceId = await insertPiece(context);
  const [front, back] = [await importTestPhoto(context), await importTestPhoto(context)];
  await setPiecePhotos(context, [pieceId], [front, back]);
  return { context, pieceId, front, back };
}

test('lists photos in the order in which they were last given', async () => {
  const { context, pieceId, front, back } = await createPieceWithTwoPhotos();

  await setPiecePhotos(context, [pieceId], [back, front]);

  expect(await listPhotos(context.database, 'pieceId', pieceId)).toEqual([back, front]);
});

test('the first photo of a piece is its cover', async () => {
  const { context, pieceId, front, back } = await createPieceWithTwoPhotos();

  await setPiecePhotos(context, [pieceId], [back, front]);

  const [group] = await listPieceGroups(context.database, matchPieceFilter({}));
  expect(group?.coverFileName).toBe(back.fileName);
});

test('removes only the file of the photo that was dropped', async () => {
  const { context, pieceId, front, back } = await createPieceWithTwoPhotos();

  await setPiecePhotos(context, [pieceId], [back]);

  expect(hasPhotoFile(context, front)).toBe(false);
  expect(hasPhotoFile(context, back)).toBe(true);
});

test('keeps a shared file while another piece has it', async () => {
  const context = await createTestContext();
  const pieceIds = await insertBatch(context, 2);
  const photo = await importTestPhoto(context);
  await setPiecePhotos(context, pieceIds, [photo]);

  await setPiecePhotos(context, pieceIds.slice(0, 1), []);

  expect(hasPhotoFile(context, photo)).toBe(true);
});
