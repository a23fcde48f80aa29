import type { MaterialAnalysis } from '../materialAnalysis';

export const COLORANTS: readonly MaterialAnalysis[] = [
  {
    name: 'Red Iron Oxide',
    aliases: ['RIO', 'Ferric oxide', 'Iron oxide red', 'Óxido de hierro rojo', 'Red iron'],
    genericNames: ['Iron oxide'],
    percentByOxide: { Fe2O3: 99.1 },
  },
  {
    name: 'Black Iron Oxide',
    aliases: ['Magnetite'],
    percentByOxide: { Fe2O3: 68.97, FeO: 31.03 },
  },
  {
    name: 'Yellow Iron Oxide',
    aliases: ['YIO'],
    percentByOxide: { Fe2O3: 89.86 },
  },
  {
    name: 'Yellow Ochre',
    aliases: ['Ochre', 'Yellow ocher'],
    percentByOxide: { SiO2: 32.92, Al2O3: 27.93, Fe2O3: 21.87 },
  },
  {
    name: 'Cobalt Carbonate',
    aliases: ['Cobalt carb'],
    percentByOxide: { CoO: 58.49 },
  },
  {
    name: 'Cobalt Oxide',
    aliases: ['Black cobalt oxide', 'Óxido de cobalto'],
    percentByOxide: { CoO: 92.7, NiO: 0.9 },
  },
  {
    name: 'Copper Carbonate',
    aliases: ['Copper carb'],
    percentByOxide: { CuO: 70.1 },
  },
  {
    name: 'Black Copper Oxide',
    aliases: ['Cupric oxide'],
    genericNames: ['Copper oxide'],
    percentByOxide: { CuO: 98.26 },
  },
  {
    name: 'Chrome Oxide',
    aliases: ['Chromium oxide', 'Chromic oxide'],
    percentByOxide: { Cr2O3: 99 },
  },
  {
    name: 'Manganese Dioxide',
    aliases: ['Pyrolusite'],
    percentByOxide: { MnO: 61.2, Fe2O3: 7, SiO2: 6, Al2O3: 4 },
  },
  {
    name: 'Black Nickel Oxide',
    genericNames: ['Nickel oxide'],
    percentByOxide: { NiO: 97.99 },
  },
  {
    name: 'Rutile',
    aliases: ['Milled rutile', 'Light rutile', 'Dark rutile', 'Rutilo'],
    percentByOxide: { TiO2: 95.5, SiO2: 1.3, ZrO2: 0.7, V2O5: 0.6, Fe2O3: 0.4, Cr2O3: 0.1 },
  },
  {
    name: 'Ilmenite',
    aliases: ['Iron titanate'],
    percentByOxide: { TiO2: 52.64, FeO: 47.36 },
  },
  {
    name: 'Titanium Dioxide',
    aliases: ['Titania', 'Titanium oxide'],
    percentByOxide: { TiO2: 100 },
  },
  {
    name: 'Tin Oxide',
    aliases: ['Stannic oxide', 'Tin dioxide'],
    percentByOxide: { SnO2: 99.5 },
  },
  {
    name: 'Zirconium Silicate',
    aliases: ['Zircon', 'Zircopax', 'Superpax', 'Ultrox', 'Zircosil', 'Zircopax Plus'],
    percentByOxide: { ZrO2: 67.22, SiO2: 32.78 },
  },
];
