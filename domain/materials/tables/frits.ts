import type { MaterialAnalysis } from '../materialAnalysis';

export const FRITS: readonly MaterialAnalysis[] = [
  {
    name: 'Ferro Frit 3110',
    aliases: ['Frit 3110', 'F3110', 'Vibrantz Frit 3110', 'Ferro 3110'],
    percentByOxide: { SiO2: 69.77, Na2O: 15.24, CaO: 6.29, Al2O3: 3.7, B2O3: 2.64, K2O: 2.36 },
  },
  {
    name: 'Ferro Frit 3124',
    aliases: ['Frit 3124', 'F3124', 'Vibrantz Frit 3124', 'Ferro 3124'],
    percentByOxide: { SiO2: 54.94, CaO: 14.23, B2O3: 13.74, Al2O3: 10.01, Na2O: 6.4, K2O: 0.68 },
  },
  {
    name: 'Ferro Frit 3134',
    aliases: ['Frit 3134', 'F3134', 'Vibrantz Frit 3134', 'Ferro 3134'],
    percentByOxide: { SiO2: 45.56, B2O3: 22.79, CaO: 19.51, Na2O: 10.14, Al2O3: 2 },
  },
  {
    name: 'Ferro Frit 3195',
    aliases: ['Frit 3195', 'F3195', 'Vibrantz Frit 3195', 'Ferro 3195'],
    percentByOxide: { SiO2: 48.35, B2O3: 22.62, Al2O3: 11.98, CaO: 11.36, Na2O: 5.69 },
  },
  {
    name: 'Ferro Frit 3249',
    aliases: ['Frit 3249', 'F3249', 'Vibrantz Frit 3249', 'Ferro 3249'],
    percentByOxide: { SiO2: 42.1, B2O3: 28.9, Al2O3: 13.3, MgO: 12.2, CaO: 3.5 },
  },
  {
    name: 'Ferro Frit 3269',
    aliases: ['Frit 3269', 'F3269', 'Vibrantz Frit 3269', 'Ferro 3269'],
    percentByOxide: {
      SiO2: 51.23,
      B2O3: 15.06,
      Al2O3: 12.4,
      Na2O: 10.97,
      K2O: 7.42,
      ZnO: 0.97,
      CaO: 0.41,
    },
  },
  {
    name: 'Fusion Frit F-12',
    aliases: ['Fusion F12', 'Frit F12'],
    percentByOxide: { SiO2: 45, B2O3: 23.8, CaO: 20, Na2O: 10.4, Al2O3: 0.8 },
  },
  {
    name: 'Fusion Frit F-19',
    aliases: ['Fusion F19', 'Frit F19'],
    percentByOxide: { SiO2: 54.5, B2O3: 14.6, CaO: 14.2, Al2O3: 9.7, Na2O: 7 },
  },
  {
    name: 'Standard Borax Frit (Potclays 2263)',
    aliases: ['Potclays 2263'],
    genericNames: ['Standard Borax Frit', 'Borax Frit'],
    percentByOxide: {
      SiO2: 48.34,
      B2O3: 18.76,
      CaO: 15.22,
      Na2O: 8.75,
      Al2O3: 7.54,
      K2O: 1.33,
      MgO: 0.05,
    },
  },
  {
    name: 'Calcium Borate Frit (Potterycrafts P2954)',
    aliases: ['Potterycrafts P2954'],
    genericNames: ['Calcium Borate Frit'],
    percentByOxide: { B2O3: 50.3, CaO: 26.5, SiO2: 17.9, Al2O3: 4.9, K2O: 0.3, MgO: 0.1 },
  },
  {
    name: 'High Alkaline Frit (Potterycrafts P2962)',
    aliases: ['Potterycrafts P2962'],
    genericNames: ['High Alkaline Frit', 'High Alkali Frit'],
    percentByOxide: {
      SiO2: 52.5,
      Na2O: 18.6,
      K2O: 10.3,
      BaO: 6.9,
      Al2O3: 5.2,
      B2O3: 3.4,
      CaO: 2.9,
    },
  },
  {
    name: 'Low Expansion Frit (Potclays 2279)',
    aliases: ['Potclays 2279'],
    genericNames: ['Low Expansion Frit'],
    percentByOxide: { SiO2: 63.6, B2O3: 17.8, Al2O3: 8.2, CaO: 3.6, ZnO: 3.3, MgO: 2.4, Li2O: 1.1 },
  },
  {
    name: 'Lead Bisilicate Frit (Potclays 2261)',
    aliases: ['Potclays 2261'],
    genericNames: ['Lead Bisilicate', 'Lead Bisilicate Frit'],
    percentByOxide: { PbO: 65.04, SiO2: 32.4, Al2O3: 2.55 },
  },
  {
    name: 'Vibrantz Frit 90167',
    aliases: ['Fritte 90167', 'D 90167'],
    percentByOxide: { SiO2: 43.93, K2O: 17.22, B2O3: 16.97, Na2O: 11.33, Al2O3: 8.28, CaO: 2.28 },
  },
  {
    name: 'Vibrantz Frit 90158',
    aliases: ['Fritte 90158', 'D 90158'],
    percentByOxide: { SiO2: 47.25, B2O3: 36.5, Na2O: 16.25 },
  },
  {
    name: 'Vibrantz Frit 90368',
    aliases: ['Fritte 90368', 'D 90368'],
    percentByOxide: { SiO2: 55.82, CaO: 18.24, Al2O3: 11.84, B2O3: 6.46, Na2O: 5.76, MgO: 1.87 },
  },
  {
    name: 'Mondré & Manz Frit M 1233',
    aliases: ['Fritte M1233', 'Alkalifritte M 1233'],
    percentByOxide: { SiO2: 66.4, K2O: 13, Na2O: 11.4, CaO: 7.8, Al2O3: 1.4 },
  },
  {
    name: 'Calcium Borate Frit 32.21 (Keramikos)',
    aliases: ['Calciumboraat fritte 32.21', 'Fritte 3221'],
    percentByOxide: { B2O3: 55.4, CaO: 44.6 },
  },
];
