import type { MaterialAnalysis } from '../materialAnalysis';

export const MINERALS: readonly MaterialAnalysis[] = [
  {
    name: 'Silica',
    aliases: [
      'Quartz',
      'Flint',
      'Silica 325 mesh',
      'Silica 200 mesh',
      'Quarzmehl',
      'Silice',
      'Cuarzo',
    ],
    percentByOxide: { SiO2: 100 },
  },
  {
    name: 'Whiting',
    aliases: ['Calcium carbonate', 'Chalk', 'Kreide', 'Craie', 'Carbonato de calcio'],
    percentByOxide: { CaO: 56.03 },
  },
  {
    name: 'Dolomite',
    aliases: ['Dolomit', 'Dolomie', 'Dolomita'],
    percentByOxide: { CaO: 30.41, MgO: 21.86 },
  },
  {
    name: 'Talc',
    aliases: ['Magnesium silicate', 'Talkum', 'Talco'],
    percentByOxide: { SiO2: 63.37, MgO: 31.88 },
  },
  {
    name: 'Wollastonite',
    aliases: ['Vansil W-20', 'Vansil W-30', 'Calcium silicate'],
    percentByOxide: { SiO2: 51.3, CaO: 44.9, MgO: 1.6, Al2O3: 0.9 },
  },
  {
    name: 'Zinc Oxide',
    aliases: ['ZnO'],
    percentByOxide: { ZnO: 100 },
  },
  {
    name: 'Barium Carbonate',
    aliases: ['Barium carb'],
    percentByOxide: { BaO: 77.7 },
  },
  {
    name: 'Strontium Carbonate',
    aliases: ['Strontium carb'],
    percentByOxide: { SrO: 70.19 },
  },
  {
    name: 'Lithium Carbonate',
    aliases: ['Lithium carb'],
    percentByOxide: { Li2O: 40.44 },
  },
  {
    name: 'Magnesium Carbonate',
    aliases: ['Magnesite', 'Mag carb'],
    percentByOxide: { MgO: 47.8 },
  },
  {
    name: 'Light Magnesium Carbonate',
    aliases: ['Light mag carb'],
    percentByOxide: { MgO: 43.09 },
  },
  {
    name: 'Bone Ash',
    aliases: ['Tricalcium phosphate', 'Calcium phosphate', 'Synthetic bone ash'],
    percentByOxide: { CaO: 54.24, P2O5: 45.76 },
  },
  {
    name: 'Soda Ash',
    aliases: ['Sodium carbonate'],
    percentByOxide: { Na2O: 58.48 },
  },
  {
    name: 'Borax',
    percentByOxide: { B2O3: 36.51, Na2O: 16.25 },
  },
  {
    name: 'Colemanite',
    percentByOxide: {
      B2O3: 40,
      CaO: 26.8,
      SiO2: 5,
      MgO: 2.7,
      SrO: 1.15,
      Al2O3: 0.25,
      Na2O: 0.15,
      Fe2O3: 0.04,
    },
  },
  {
    name: 'Gerstley Borate',
    aliases: ['GB', 'G.B.', 'Gerstley'],
    percentByOxide: {
      B2O3: 26.8,
      CaO: 19.4,
      SiO2: 14.8,
      Na2O: 3.95,
      MgO: 3.54,
      Al2O3: 0.98,
      Fe2O3: 0.425,
      K2O: 0.399,
      P2O5: 0.053,
      TiO2: 0.05,
      MnO: 0.024,
    },
  },
  {
    name: 'Gillespie Borate',
    aliases: ['Gillespie'],
    percentByOxide: {
      B2O3: 24.5,
      CaO: 23,
      SiO2: 11.8,
      MgO: 3.9,
      Na2O: 3.77,
      Al2O3: 1.7,
      SrO: 0.45,
      K2O: 0.01,
    },
  },
  {
    name: 'Alumina Hydrate',
    aliases: ['Aluminium hydroxide', 'Aluminum hydroxide', 'Hydrated alumina'],
    percentByOxide: { Al2O3: 65.36 },
  },
  {
    name: 'Epsom Salts',
    aliases: ['Magnesium sulfate', 'Magnesium sulphate', 'Epsom salt'],
    percentByOxide: { MgO: 16.35 },
  },
];
