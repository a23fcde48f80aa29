import { createTestPlatform } from '../testPlatform';

test('a failed call has no effect', async () => {
  const { appProcess, device, fileStore } = createTestPlatform();
  appProcess.failCalls(call => call.name === 'fileStore.writeText');

  await expect(fileStore.writeText('/cache/a', 'text')).rejects.toThrow('injected failure');

  expect(device.files.listFiles()).toEqual([]);
});

test('a kill skips the cleanup of the interrupted task', async () => {
  const { appProcess, device, fileStore } = createTestPlatform();
  const killed = appProcess.killAtCall(call => call.index === 1);

  void fileStore
    .writeText('/cache/a', 'text')
    .then(() => fileStore.moveFile('/cache/a', '/cache/b'))
    .finally(() => fileStore.remove('/cache'));
  await killed;
  await jest.runAllTimersAsync();

  expect(device.files.listFiles()).toEqual(['/cache/a']);
});
