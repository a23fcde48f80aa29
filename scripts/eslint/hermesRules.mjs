const message = 'Hermes does not implement this built-in.';

const MISSING_METHODS = [
  'toSorted',
  'formatToParts',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

/** Rejects code that works in Node and in a browser, and throws on a phone. */
export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'localStorage'].map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({ property, message })),
    ...['union', 'intersection', 'difference'].map(property => ({
      property,
      allowObjects: ['z'],
      message,
    })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
  ],
};
