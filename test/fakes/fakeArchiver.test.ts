import { strToU8, zipSync } from 'fflate';
import { TestDevice } from '../testDevice';

test('a directory contributes its contents without its own name', async () => {
  const { archiver, fileStore, files } = new TestDevice();
  await fileStore.writeText('/cache/source/photos/a.jpg', 'photo');
  await fileStore.writeText('/cache/data.json', '{}');

  await archiver.createArchive(['/cache/source', '/cache/data.json'], '/cache/archive.zip');
  await archiver.extractArchive('/cache/archive.zip', '/output');

  expect(files.listFiles('/output')).toEqual(['/output/data.json', '/output/photos/a.jpg']);
});

test('an entry with a changed byte fails extraction', async () => {
  const { archiver, files } = new TestDevice();
  const bytes = zipSync({ 'a.txt': strToU8('original') }, { level: 0 });
  bytes[Buffer.from(bytes).indexOf('original')] = 0;
  files.writeBytes('/cache/archive.zip', bytes);

  await expect(archiver.extractArchive('/cache/archive.zip', '/output')).rejects.toThrow('CRC-32');
});
