import babel from '@babel/core';

const UNSUPPORTED_STATIC_MEMBERS = new Set([
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'crypto.getRandomValues',
  'crypto.randomUUID',
  'crypto.subtle',
]);

// Set's union, intersection and difference are absent: zod and others have methods of those names.
// The Jest environment deletes them instead.
const UNSUPPORTED_METHODS = new Set([
  'formatToParts',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'toSorted',
]);

/** Returns `Intl` for both `Intl` and `globalThis.Intl`. */
function getObjectName(node) {
  return node.name ?? node.property?.name;
}

/** Returns the name and position of each use in `code` of a built-in that Hermes lacks. */
export function findUnsupportedBuiltIns(code) {
  const uses = [];
  const ast = babel.parseSync(code, { configFile: false, babelrc: false, sourceType: 'script' });
  babel.types.traverseFast(ast, node => {
    if (node.type !== 'MemberExpression' || node.computed) return;
    const memberName = node.property.name;
    const qualifiedName = `${getObjectName(node.object)}.${memberName}`;
    const { line, column } = node.loc.start;
    if (UNSUPPORTED_STATIC_MEMBERS.has(qualifiedName))
      uses.push({ name: qualifiedName, line, column });
    if (UNSUPPORTED_METHODS.has(memberName)) uses.push({ name: memberName, line, column });
  });
  return uses;
}
