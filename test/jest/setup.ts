import { assertNoUnexpectedConsoleError, recordConsoleError } from '../consoleErrors';
import { setTimeZone, TEST_START_TIME } from '../time';

const BUILT_INS_MISSING_FROM_HERMES: [owner: object, names: string[]][] = [
  [globalThis, ['crypto']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Set.prototype, ['union', 'intersection', 'difference', 'symmetricDifference']],
  [Set.prototype, ['isSubsetOf', 'isSupersetOf', 'isDisjointFrom']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']],
  [Intl, ['Segmenter', 'supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
];

for (const [owner, names] of BUILT_INS_MISSING_FROM_HERMES) {
  for (const name of names) {
    Reflect.deleteProperty(owner, name);
  }
}

beforeEach(() => {
  console.error = recordConsoleError;
  jest.useFakeTimers({
    now: TEST_START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
  setTimeZone('UTC');
  assertNoUnexpectedConsoleError();
});
