import { foldSearchText, splitSearchWords } from '../../utils/text';
import { MATERIAL_ANALYSES } from './materialCatalog';

const MAX_SUGGESTION_COUNT = 8;

/** A material with a generic name is offered under that name too, as most recipes write it. */
const SUGGESTIONS = MATERIAL_ANALYSES.flatMap(({ name, aliases = [], genericNames = [] }) => {
  const [genericName, ...otherGenericNames] = genericNames;
  const specific = { name, otherNames: aliases };
  return genericName
    ? [{ name: genericName, otherNames: otherGenericNames }, specific]
    : [specific];
});

/** Names that start with `text` come first, then those that contain its words, then aliases. */
export function suggestMaterialNames(text: string): string[] {
  const searchWords = splitSearchWords(text);
  if (searchWords.length === 0) return [];

  function hasSearchWords(name: string): boolean {
    const words = splitSearchWords(name.replaceAll('(', ' '));
    return searchWords.every(searchWord => words.some(word => word.startsWith(searchWord)));
  }

  const rankedSuggestions = [
    ...SUGGESTIONS.filter(({ name }) => foldSearchText(name).startsWith(searchWords.join(' '))),
    ...SUGGESTIONS.filter(({ name }) => hasSearchWords(name)),
    ...SUGGESTIONS.filter(({ otherNames }) => otherNames.some(hasSearchWords)),
  ];
  return [...new Set(rankedSuggestions.map(({ name }) => name))].slice(0, MAX_SUGGESTION_COUNT);
}
