import type { MaterialAnalysis } from './materialAnalysis';
import { createMaterialKey, MATERIAL_ANALYSES } from './materialCatalog';

/** Hermes on Android constructs a collator in every call of `localeCompare`. */
const NAME_COLLATOR = new Intl.Collator('en');

/**
 * Returns every analysis: `currentAnalysis` first, then by the number of words shared with
 * `material`, then by name.
 */
export function listAnalysesBySimilarity(
  material: string,
  currentAnalysis?: MaterialAnalysis,
): MaterialAnalysis[] {
  const materialWords = createMaterialKey(material).split(' ');

  function calculateScore(analysis: MaterialAnalysis): number {
    if (analysis === currentAnalysis) return materialWords.length + 1;
    const { name, aliases = [], genericNames = [] } = analysis;
    const words = createMaterialKey([name, ...aliases, ...genericNames].join(' ')).split(' ');
    return materialWords.filter(word => words.includes(word)).length;
  }

  return MATERIAL_ANALYSES.map(analysis => ({ analysis, score: calculateScore(analysis) }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        NAME_COLLATOR.compare(first.analysis.name, second.analysis.name),
    )
    .map(({ analysis }) => analysis);
}
