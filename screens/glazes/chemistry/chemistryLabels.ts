import type { Oxide } from '../../../domain/materials/oxides';
import {
  classifyStullPoint,
  type StullPoint,
  type StullSurface,
} from '../../../domain/stullRegions';

export const OXIDE_NAMES: Record<Oxide, string> = {
  Li2O: 'Lithium',
  Na2O: 'Sodium',
  K2O: 'Potassium',
  MgO: 'Magnesium',
  CaO: 'Calcium',
  SrO: 'Strontium',
  BaO: 'Barium',
  ZnO: 'Zinc',
  PbO: 'Lead',
  Al2O3: 'Alumina',
  B2O3: 'Boron',
  SiO2: 'Silica',
  P2O5: 'Phosphorus',
  TiO2: 'Titanium',
  ZrO2: 'Zirconium',
  SnO2: 'Tin',
  Fe2O3: 'Iron',
  FeO: 'Ferrous iron',
  MnO: 'Manganese',
  CoO: 'Cobalt',
  CuO: 'Copper',
  NiO: 'Nickel',
  Cr2O3: 'Chrome',
  V2O5: 'Vanadium',
};

export const SURFACE_NAMES: Record<StullSurface, string> = {
  unfused: 'Unfused',
  matte: 'Matte',
  semiMatte: 'Semi-matte',
  glossy: 'Glossy',
  underfired: 'Underfired',
};

/** Writes `Al2O3` as `Al₂O₃`. */
export function formatOxide(formula: string): string {
  return formula.replace(/\d/g, digit => '₀₁₂₃₄₅₆₇₈₉'.charAt(Number(digit)));
}

export function describeStullPoint(point: StullPoint): string {
  const reading = classifyStullPoint(point);
  if (!reading) return 'Off the chart';
  return `${SURFACE_NAMES[reading.surface]}${reading.isCrazed ? ', may craze' : ''}`;
}
