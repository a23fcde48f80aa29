import { foldSearchText, normalizeName } from '../../utils/text';
import type { MaterialAnalysis } from './materialAnalysis';
import { CLAYS } from './tables/clays';
import { COLORANTS } from './tables/colorants';
import { FELDSPARS } from './tables/feldspars';
import { FRITS } from './tables/frits';
import { MINERALS } from './tables/minerals';

export const MATERIAL_ANALYSES = [...MINERALS, ...FELDSPARS, ...CLAYS, ...FRITS, ...COLORANTS];

/** Maps a material's name, in any spelling with the same key, to the name of an analysis. */
export type MaterialMatches = Readonly<Record<string, string>>;

export interface ResolvedMaterial {
  analysis: MaterialAnalysis;
  /** `assumed` is a generic name, and `matched` is the user's choice. */
  source: 'named' | 'assumed' | 'matched';
}

const MESH_SIZE = /\b\d{2,3}[ -]?(?:mesh\b|m\b|#)|(?<=(?:silica|flint|quartz)\W{1,2})[234]\d\d\b/gi;

/** Ignores case, accents, punctuation and word order: `Ball clay, OM4` equals `OM-4 Ball Clay`. */
export function createMaterialKey(name: string): string {
  const words = foldSearchText(name).match(/[\p{L}\p{M}]+|\d+/gu);
  return words ? words.sort().join(' ') : normalizeName(name);
}

const BUILT_IN_MATERIALS = new Map<string, ResolvedMaterial>();
for (const analysis of MATERIAL_ANALYSES) {
  for (const name of [analysis.name, ...(analysis.aliases ?? [])]) {
    BUILT_IN_MATERIALS.set(createMaterialKey(name), { analysis, source: 'named' });
  }
  for (const name of analysis.genericNames ?? []) {
    BUILT_IN_MATERIALS.set(createMaterialKey(name), { analysis, source: 'assumed' });
  }
}

export function isBuiltInName(name: string): boolean {
  return BUILT_IN_MATERIALS.has(createMaterialKey(name));
}

export function findAnalysis(analysisName: string): MaterialAnalysis | undefined {
  return MATERIAL_ANALYSES.find(analysis => analysis.name === analysisName);
}

/** Returns the user's match for `name` if there is one, and otherwise the built-in analysis. */
export function resolveMaterial(
  name: string,
  matches: MaterialMatches = {},
): ResolvedMaterial | undefined {
  const key = createMaterialKey(name);
  const match = Object.entries(matches).find(([material]) => createMaterialKey(material) === key);
  const analysis = match && findAnalysis(match[1]);
  if (analysis) return { analysis, source: 'matched' };
  return BUILT_IN_MATERIALS.get(key) ?? resolveQualifiedName(name);
}

/**
 * Resolves `Flint 325 mesh` and `Whiting (chalk)`. Every part must name the same analysis, because
 * a qualifier such as `(calcined)` changes the chemistry.
 */
function resolveQualifiedName(name: string): ResolvedMaterial | undefined {
  const [first, ...others] = name
    .replace(MESH_SIZE, '')
    .split(/[()/]/)
    .filter(part => part.trim() !== '')
    .map(part => BUILT_IN_MATERIALS.get(createMaterialKey(part)));
  return others.every(other => other?.analysis === first?.analysis) ? first : undefined;
}
