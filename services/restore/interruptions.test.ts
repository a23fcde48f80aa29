import { Mutex } from 'async-mutex';
import {
  CORRUPT_DATABASE_TEXT,
  corruptDatabaseFile,
  createBackupBytes,
  getNewestRecoveryCopy,
  insertPhotographedPiece,
  listStagingFiles,
  readStudio,
  restoreBackupBytes,
  restoreConfirmed,
} from '../../test/builders/backup';
import { injectFaultAtEachCall } from '../../test/faultInjection';
import { createTestContext } from '../../test/testContext';
import { restartPlatform } from '../../test/testPlatform';
import { DAY_MS } from '../../test/time';
import { chooseBackupDirectory } from '../backup/backupDirectory';
import { getBackupStatus } from '../backup/backupStatus';
import { createBackup } from '../backup/createBackup';
import { listPhotoFileNames } from '../backup/recordCounts';
import { deletePieces } from '../pieces/deletePieces';
import { createDailyRecoveryCopy } from '../recovery/recoveryCopies';
import { listRecoveryCopies } from '../recovery/recoveryFiles';
import { openStudio } from '../startup/openStudio';
import { runMaintenance } from '../startup/runMaintenance';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

/** A studio whose backup and recovery copy hold a vase that has since been replaced by a bowl. */
async function createChangedStudio() {
  const context = await createTestContext();
  await insertPhotographedPiece(context, 'Mug');
  const vase = await insertPhotographedPiece(context, 'Vase');
  await createDailyRecoveryCopy(context);
  context.device.documentPicker.archiveBytes = await createBackupBytes(context);
  const savedStudio = await readStudio(context);
  await deletePieces(context, [vase.pieceId]);
  await insertPhotographedPiece(context, 'Bowl');
  const currentStudio = await readStudio(context);
  const copy = await getNewestRecoveryCopy(context.device);
  const restoredStudio = { ...savedStudio, settings: currentStudio.settings };
  return { context, copy, savedStudio, currentStudio, restoredStudio };
}

async function relaunchStudio(platform) {
  const context = await createTestContext(restartPlatform(platform));
  await runMaintenance(context);
  return context;
}

async function expectNoUnreferencedFiles({ database, device }) {
  expect(listStagingFiles(device)).toEqual([]);
  expect(device.files.listDirectory('/documents/media/photos').sort()).toEqual(
    (await listPhotoFileNames(database)).sort(),
  );
}

/** A kill may leave either studio. Otherwise the result that the user saw must be true. */
function listAllowedStudios(outcome, oldStudio, newStudio) {
  return { resolved: [newStudio], rejected: [oldStudio], killed: [oldStudio, newStudio] }[outcome];
}

function prepareWithContext(runTask) {
  return async platform => {
    const context = await createTestContext(platform);
    return () => runTask(context);
  };
}

describe.each([
  ['error', ['rejected', 'resolved']],
  ['kill', ['killed']],
])('with a fault of type %s at each call', (mode, expectedOutcomes) => {
  test.each(['pickedFile', 'recoveryCopy'])(
    'restoring a %s leaves the studio wholly old or wholly new',
    async kind => {
      const { context, copy, currentStudio, restoredStudio } = await createChangedStudio();

      const outcomes = await injectFaultAtEachCall({
        mode,
        device: context.device,
        prepareTask: prepareWithContext(target => restoreConfirmed(target, { kind, copy })),
        async verifyRun(platform, outcome) {
          const relaunched = await relaunchStudio(platform);
          expect(listAllowedStudios(outcome, currentStudio, restoredStudio)).toContainEqual(
            await readStudio(relaunched),
          );
          await expectNoUnreferencedFiles(relaunched);
          // Both studios' photos survive, in use or retained for a recovery copy.
          const photoPaths = platform.device.files.listFiles().filter(path => /\.jpg$/.test(path));
          expect(photoPaths).toHaveLength(3);
        },
      });

      expect(outcomes).toEqual(new Set(expectedOutcomes));
    },
  );

  test('restoring over a corrupt database keeps that database and installs all or nothing', async () => {
    const { context, copy, savedStudio } = await createChangedStudio();
    corruptDatabaseFile(context);

    const outcomes = await injectFaultAtEachCall({
      mode,
      device: context.device,
      prepareTask: async platform => async () => {
        const target = { platform, fileMutex: new Mutex() };
        await restoreConfirmed(target, { kind: 'recoveryCopy', copy });
        await openStudio(platform).catch(() => undefined);
      },
      async verifyRun(platform, outcome) {
        const { files } = platform.device;
        const relaunched = await relaunchStudio(platform).catch(() => null);
        expect(listAllowedStudios(outcome, null, savedStudio)).toContainEqual(
          relaunched && (await readStudio(relaunched)),
        );
        expect(files.listFiles().map(path => files.readText(path))).toContain(
          CORRUPT_DATABASE_TEXT,
        );
        expect(listStagingFiles(platform.device)).toEqual([]);
      },
    });

    expect(outcomes).toEqual(new Set(expectedOutcomes));
  });

  test('a backup changes no record, and every file that it leaves restores', async () => {
    const { context, currentStudio } = await createChangedStudio();
    await chooseBackupDirectory(context);

    const outcomes = await injectFaultAtEachCall({
      mode,
      device: context.device,
      prepareTask: prepareWithContext(createBackup),
      async verifyRun(platform, outcome) {
        const { files, backupDirectory } = platform.device;
        const relaunched = await relaunchStudio(platform);
        expect(await readStudio(relaunched)).toEqual(currentStudio);
        await expectNoUnreferencedFiles(relaunched);

        const deliveredArchives = backupDirectory.copiedFiles.map(file => file.bytes);
        const { lastBackupAt } = await getBackupStatus(relaunched);
        expect(lastBackupAt === null || deliveredArchives.length === 1).toBe(true);

        const localPaths = files.listFiles('/documents/backups');
        const archives = [...deliveredArchives, ...localPaths.map(path => files.readBytes(path))];
        expect(outcome !== 'resolved' || archives.length > 0).toBe(true);
        for (const archive of archives) {
          await restoreBackupBytes(relaunched, archive);
          expect(await readStudio(relaunched)).toEqual(currentStudio);
        }
      },
    });

    expect(outcomes).toEqual(new Set(expectedOutcomes));
  });

  test('the daily copy changes no record, and every copy that it leaves restores', async () => {
    const { context, currentStudio, restoredStudio } = await createChangedStudio();
    jest.setSystemTime(Date.now() + DAY_MS);

    const outcomes = await injectFaultAtEachCall({
      mode,
      device: context.device,
      prepareTask: prepareWithContext(createDailyRecoveryCopy),
      async verifyRun(platform) {
        const relaunched = await relaunchStudio(platform);
        expect(await readStudio(relaunched)).toEqual(currentStudio);
        await expectNoUnreferencedFiles(relaunched);

        for (const copy of await listRecoveryCopies(platform.device.fileStore)) {
          await restoreConfirmed(relaunched, { kind: 'recoveryCopy', copy });
          expect(await readStudio(relaunched)).toEqual(
            copy.createdAt === Date.now() ? currentStudio : restoredStudio,
          );
        }
      },
    });

    expect(outcomes).toEqual(new Set(expectedOutcomes));
  });
});
