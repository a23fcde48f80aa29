import { strToU8 } from 'fflate';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { KeyValueStore } from '../../platform/device';
import type { FileStore } from '../../platform/fileStore';
import type { SqlDriver } from '../../platform/sqlDriver';
import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import { FakeSqlDriver } from '../../test/fakes/fakeSqlDriver';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { isFaultEnabled, waitWhileFaultEnabled } from '../faults';
import { createBlob } from './browserFiles';

const UNLOADABLE_IMAGE_URI = 'data:image/jpeg;base64,';

export function createBrowserFileStore(files: MemoryFileSystem): FileStore {
  const objectUrls = new WeakMap<Uint8Array, string>();
  return {
    ...createFakeFileStore(files),
    getFileUri(path) {
      if (!files.exists(path)) return UNLOADABLE_IMAGE_URI;
      const bytes = files.readBytes(path);
      const url = objectUrls.get(bytes) ?? URL.createObjectURL(createBlob(bytes, 'image/jpeg'));
      objectUrls.set(bytes, url);
      return url;
    },
  };
}

export function createBrowserSqlDriver(files: MemoryFileSystem): FakeSqlDriver {
  const driver = new FakeSqlDriver(files, () => initSqlJs({ locateFile: () => sqlWasmUrl }));
  driver.shouldRecordStatements = false;
  return driver;
}

/** Makes `driver` follow the `failWrites`, `failReads` and `stalledDatabase` faults. */
export function applySqlFaults(driver: FakeSqlDriver): SqlDriver {
  return {
    async open(path) {
      const connection = await driver.open(path);
      return {
        ...connection,
        async execute(statement, parameters) {
          await waitWhileFaultEnabled('stalledDatabase');
          driver.shouldFailWrites = isFaultEnabled('failWrites');
          driver.shouldFailReads = isFaultEnabled('failReads');
          return connection.execute(statement, parameters);
        },
      };
    },
  };
}

/** Stores each item as a file, so that a reset and a snapshot include it. */
export function createFileKeyValueStore(files: MemoryFileSystem): KeyValueStore {
  const getItemPath = (key: string) => `/preferences/${encodeURIComponent(key)}`;
  return {
    getItem: async key =>
      files.exists(getItemPath(key)) ? files.readText(getItemPath(key)) : null,
    setItem: async (key, value) => files.writeBytes(getItemPath(key), strToU8(value)),
    removeItem: async key => files.remove(getItemPath(key)),
  };
}
