import { strToU8, unzipSync, zipSync } from 'fflate';
import { getErrorMessage } from '../../messages/getErrorMessage';
import {
  createBackupBytes,
  editArchive,
  editArchiveJson,
  insertPhotographedPiece,
  restoreBackupBytes,
} from '../../test/builders/backup';
import { insertDraft } from '../../test/builders/drafts';
import { insertRecipe, insertTile } from '../../test/builders/glazes';
import { createTestContext } from '../../test/testContext';
import { MAX_DATA_BYTES, MAX_MANIFEST_BYTES } from '../backup/backupFormat';

async function createSourceBackup() {
  const context = await createTestContext();
  await insertPhotographedPiece(context, 'Vase');
  await insertTile(context, (await insertRecipe(context)).versionId);
  await insertDraft(context, { name: 'Teapot' });
  return createBackupBytes(context);
}

function readAllFiles({ files }) {
  return files.listFiles().map(path => [path, Buffer.from(files.readBytes(path)).toString('hex')]);
}

async function expectRefusal(context, archiveBytes, code) {
  const filesBefore = readAllFiles(context.device);

  const error = await restoreBackupBytes(context, archiveBytes).catch(reason => reason);

  expect(error).toMatchObject({ code });
  expect(getErrorMessage(error)).not.toMatch(/undefined|NaN|isn’t valid/);
  expect(readAllFiles(context.device)).toEqual(filesBefore);
}

const withFiles = edit => bytes => editArchive(bytes, edit);
const withFile = (path, text) => withFiles(files => (files[path] = strToU8(text)));
const withoutFiles = prefix => bytes =>
  zipSync(
    Object.fromEntries(
      Object.entries(unzipSync(bytes)).filter(([path]) => !path.startsWith(prefix)),
    ),
  );
const withManifest = edit => bytes => editArchiveJson(bytes, 'manifest.json', edit);
const withData = edit => bytes => editArchiveJson(bytes, 'data.json', edit);

/** Stores the files uncompressed, and changes one byte of the photo. */
function corruptPhotoEntry(bytes) {
  const stored = zipSync(unzipSync(bytes), { level: 0 });
  stored[Buffer.from(stored).indexOf('imageNumber')] ^= 1;
  return stored;
}

/** Rewrites the size that the central directory declares for data.json. */
function declareOversizedData(bytes) {
  const buffer = Buffer.from(zipSync(unzipSync(bytes), { level: 0 }));
  const SIZE_OFFSET_FROM_NAME = -22;
  buffer.writeUInt32LE(MAX_DATA_BYTES + 1, buffer.lastIndexOf('data.json') + SIZE_OFFSET_FROM_NAME);
  return new Uint8Array(buffer);
}

const CORRUPTIONS_BY_CODE = {
  BACKUP_ARCHIVE_DAMAGED: {
    'a truncated zip': bytes => bytes.slice(0, bytes.length / 2),
    'a file that is no zip': () => strToU8('id,name\r\n1,Mug\r\n'),
    'a photo with a wrong checksum': corruptPhotoEntry,
  },
  BACKUP_MANIFEST_MISSING: {
    'a zip of other files': () => zipSync({ 'notes.txt': strToU8('Glaze notes') }),
    'a backup without its manifest': withoutFiles('manifest.json'),
  },
  BACKUP_FROM_OTHER_APP: {
    'another app’s zip': () => zipSync({ 'manifest.json': strToU8('{"app":"notes"}') }),
  },
  BACKUP_FROM_NEWER_VERSION: {
    'a newer version': withFile('manifest.json', '{"app":"studio","schemaVersion":999}'),
  },
  BACKUP_DATA_MISSING: { 'a backup without data.json': withoutFiles('data.json') },
  BACKUP_JSON_INVALID: {
    'bad JSON in the manifest': withFile('manifest.json', '{"app":'),
    'bad JSON in data.json': withFile('data.json', '{"pieces": ['),
    'a missing table': withData(data => delete data.sales),
    'an unknown table': withData(data => (data.kilns = [])),
  },
  BACKUP_ENTRY_TOO_LARGE: {
    'an oversized manifest': withFile('manifest.json', ' '.repeat(MAX_MANIFEST_BYTES + 1)),
    'an oversized data.json': declareOversizedData,
  },
  BACKUP_FILE_NAME_UNSAFE: {
    'a photo row with a path': withData(data => (data.photos[0].fileName = '../wareboard.db')),
    'a photo entry with a path': withFile('photos/../../wareboard.db', ''),
  },
  BACKUP_REFERENCE_DANGLING: {
    'a dangling reference': withData(data => (data.pieces[0].clayBodyId = 'deleted')),
  },
  BACKUP_COUNTS_MISMATCH: {
    'wrong counts': withManifest(manifest => (manifest.counts.pieces += 1)),
  },
  BACKUP_PHOTOS_MISSING: { 'an unrecorded missing photo': withoutFiles('photos/') },
  BACKUP_RECORD_INVALID: {
    'a price that is text': withData(data => (data.pieces[0].price = '38')),
    'a date out of range': withData(data => (data.pieces[0].createdAt = 9e15)),
    'a duplicate row': withData(data => data.pieces.push(data.pieces[0])),
    'no failed stage': withData(data => (data.stages.at(-1).kind = 'active')),
    'no dry stage': withData(data => (data.stages[3].firingRole = null)),
    'a low serial number counter': withData(data => (data.settings.lastSerialNumber = 0)),
    'a low tile counter': withData(data => (data.settings.lastTileNumber = 0)),
    'a recipe without versions': withData(data => (data.recipeVersions = data.testTiles = [])),
    'malformed ingredients': withData(data => (data.recipeVersions[0].ingredientsJson = '[1]')),
    'a malformed draft': withData(data => (data.pieces[1].draftValuesJson = '{"price":38}')),
  },
};

describe.each(Object.entries(CORRUPTIONS_BY_CODE))('%s', (code, corruptions) => {
  test.each(Object.entries(corruptions))('%s is refused and changes no file', async (_, edit) => {
    const context = await createTestContext();
    await insertPhotographedPiece(context);

    await expectRefusal(context, edit(await createSourceBackup()), code);
  });
});

test('a full disk is refused and changes no file', async () => {
  const context = await createTestContext();
  const archiveBytes = await createSourceBackup();
  context.device.files.freeBytes = archiveBytes.length;

  await expectRefusal(context, archiveBytes, 'NOT_ENOUGH_SPACE');
});

test('an oversized entry is refused before anything is extracted', async () => {
  const context = await createTestContext();
  const calls = context.platform.appProcess.recordCalls();

  await expect(
    restoreBackupBytes(context, declareOversizedData(await createSourceBackup())),
  ).rejects.toThrow();

  expect(calls.map(call => call.name)).not.toContain('archiver.extractArchive');
});
