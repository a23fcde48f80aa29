import { formatByteSize } from './byteSize';

test.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [1_440_000, '1.4 MB'],
  [412_300_000, '412 MB'],
  [12_600_000_000, '13 GB'],
])('%i bytes is %s', (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes, 'en-US')).toBe(expected);
});
