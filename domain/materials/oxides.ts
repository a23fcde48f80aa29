/** Grams per mole. */
export const MOLAR_MASSES = {
  Li2O: 29.881,
  Na2O: 61.979,
  K2O: 94.196,
  MgO: 40.304,
  CaO: 56.077,
  SrO: 103.619,
  BaO: 153.326,
  ZnO: 81.379,
  PbO: 223.199,
  Al2O3: 101.961,
  B2O3: 69.62,
  SiO2: 60.084,
  P2O5: 141.945,
  TiO2: 79.866,
  ZrO2: 123.223,
  SnO2: 150.709,
  Fe2O3: 159.688,
  FeO: 71.844,
  MnO: 70.937,
  CoO: 74.933,
  CuO: 79.545,
  NiO: 74.693,
  Cr2O3: 151.99,
  V2O5: 181.88,
};

export type Oxide = keyof typeof MOLAR_MASSES;

/** An absent oxide counts as zero. */
export type OxideAmounts = Partial<Record<Oxide, number>>;

export const OXIDES = Object.keys(MOLAR_MASSES) as Oxide[];

/** The R2O group. */
export const ALKALI_FLUXES: readonly Oxide[] = ['Li2O', 'Na2O', 'K2O'];

/** The RO group. */
export const DIVALENT_FLUXES: readonly Oxide[] = ['MgO', 'CaO', 'SrO', 'BaO', 'ZnO', 'PbO'];

/** Boron and the colorants are not counted as fluxes. */
export const FLUXES = [...ALKALI_FLUXES, ...DIVALENT_FLUXES];

export function sumOxides(amounts: OxideAmounts, oxides: readonly Oxide[]): number {
  return oxides.reduce((sum, oxide) => sum + (amounts[oxide] ?? 0), 0);
}
