import type { OxideAmounts } from './oxides';

/** The figures are from glazecalc-catalog. See assets/licenses/glazecalc-catalog.txt. */
export interface MaterialAnalysis {
  /** Stored in `materialMatches.analysisName`, so renaming one needs a migration. */
  name: string;
  /** Other names of this same material. */
  aliases?: readonly string[];
  /** Names of a whole class of materials, for which this analysis is assumed. */
  genericNames?: readonly string[];
  /** Percent of the unfired weight. The remainder is lost on ignition. */
  percentByOxide: OxideAmounts;
}
