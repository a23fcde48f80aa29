import { MAX_PHOTOS_PER_PIECE } from '../../domain/limits';
import { hasPhotoFile, importTestPhoto } from '../../test/builders/photos';
import { createTestContext } from '../../test/testContext';
import { listPhotos } from '../photos/photoRows';
import { createPieces } from '../pieces/createPieces';
import { listPiecesById } from '../pieces/listPieces';
import { addCoverPhoto, undoAddCoverPhoto } from './addCoverPhoto';

let context, pieceIds, oldPhoto, photo;

beforeEach(async () => {
  context = await createTestContext();
  oldPhoto = await importTestPhoto(context);
  photo = await importTestPhoto(context);
  pieceIds = await createPieces(context, { name: 'Mug', quantity: '2', photos: [oldPhoto] });
});

async function listCoverFileNames() {
  return (await listPiecesById(context.database, pieceIds)).map(piece => piece.coverFileName);
}

test('the photo becomes the cover of every piece', async () => {
  await addCoverPhoto(context, { pieceIds, photo });

  expect(await listCoverFileNames()).toEqual([photo.fileName, photo.fileName]);
});

test('the earlier photos follow the new cover', async () => {
  await addCoverPhoto(context, { pieceIds, photo });

  expect(await listPhotos(context.database, 'pieceId', pieceIds[0])).toEqual([photo, oldPhoto]);
});

test('no piece changes if one already has the most photos allowed', async () => {
  const photos = Array(MAX_PHOTOS_PER_PIECE).fill(oldPhoto);
  const fullPieceIds = await createPieces(context, { name: 'Jar', photos });

  await expect(
    addCoverPhoto(context, { pieceIds: [...pieceIds, ...fullPieceIds], photo }),
  ).rejects.toMatchObject({ code: 'TOO_MANY_PHOTOS' });

  expect(await listCoverFileNames()).toEqual([oldPhoto.fileName, oldPhoto.fileName]);
});

test('undoAddCoverPhoto restores the earlier covers and removes the file', async () => {
  await addCoverPhoto(context, { pieceIds, photo });

  await undoAddCoverPhoto(context, { pieceIds, photo });

  expect(await listCoverFileNames()).toEqual([oldPhoto.fileName, oldPhoto.fileName]);
  expect(hasPhotoFile(context, photo)).toBe(false);
});
