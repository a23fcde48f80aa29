import { resolveMaterial, type MaterialMatches } from './materials/materialCatalog';
import {
  ALKALI_FLUXES,
  DIVALENT_FLUXES,
  FLUXES,
  MOLAR_MASSES,
  OXIDES,
  sumOxides,
  type OxideAmounts,
} from './materials/oxides';
import type { RecipeFormula, RecipeRow } from './recipes';

type UnityFormulaErrorCode = 'FORMULA_UNKNOWN_MATERIAL' | 'FORMULA_NO_FLUX';

export type UnityFormulaResult =
  | { ok: true; molesByOxide: OxideAmounts; unknownMaterials: string[] }
  | { ok: false; errorCode: UnityFormulaErrorCode; unknownMaterials: string[] };

interface FormulaRatios {
  /** SiO2:Al2O3. Null if the glaze has no alumina. */
  silicaToAlumina: number | null;
  /** R2O and RO, which sum to 1. */
  alkaliMoles: number;
  divalentMoles: number;
}

/**
 * Returns the moles of each oxide per mole of flux, additions included. An unknown ingredient gives
 * no formula. An unknown addition is left out. `unknownMaterials` names both.
 */
export function calculateUnityFormula(
  { ingredients, additions }: RecipeFormula,
  materialMatches: MaterialMatches = {},
): UnityFormulaResult {
  const rows = [...ingredients, ...additions];
  const isUnknown = (row: RecipeRow): boolean => !resolveMaterial(row.material, materialMatches);
  const unknownMaterials = [...new Set(rows.filter(isUnknown).map(row => row.material))];
  if (ingredients.some(isUnknown)) {
    return { ok: false, errorCode: 'FORMULA_UNKNOWN_MATERIAL', unknownMaterials };
  }

  const batchMoles = calculateBatchMoles(rows, materialMatches);
  const fluxMoles = sumOxides(batchMoles, FLUXES);
  if (fluxMoles === 0) return { ok: false, errorCode: 'FORMULA_NO_FLUX', unknownMaterials };

  const molesByOxide = Object.fromEntries(
    Object.entries(batchMoles).map(([oxide, moles]) => [oxide, moles / fluxMoles]),
  );
  return { ok: true, molesByOxide, unknownMaterials };
}

function calculateBatchMoles(rows: readonly RecipeRow[], matches: MaterialMatches): OxideAmounts {
  const molesByOxide: OxideAmounts = {};
  for (const { material, percent } of rows) {
    const percentByOxide = resolveMaterial(material, matches)?.analysis.percentByOxide ?? {};
    for (const oxide of OXIDES) {
      const grams = (percent * (percentByOxide[oxide] ?? 0)) / 100;
      if (grams > 0) molesByOxide[oxide] = (molesByOxide[oxide] ?? 0) + grams / MOLAR_MASSES[oxide];
    }
  }
  return molesByOxide;
}

export function calculateRatios(molesByOxide: OxideAmounts): FormulaRatios {
  const { SiO2 = 0, Al2O3 = 0 } = molesByOxide;
  return {
    silicaToAlumina: Al2O3 === 0 ? null : SiO2 / Al2O3,
    alkaliMoles: sumOxides(molesByOxide, ALKALI_FLUXES),
    divalentMoles: sumOxides(molesByOxide, DIVALENT_FLUXES),
  };
}
