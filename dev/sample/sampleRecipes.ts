import type { RecipeRow } from '../../domain/recipes';

type PercentsByMaterial = Record<string, number>;

interface SampleVersion {
  daysAgo: number;
  ingredients: PercentsByMaterial;
  additions?: PercentsByMaterial;
  notes: string;
}

interface SampleRecipe {
  name: string;
  coneRange: string;
  versions: [SampleVersion, ...SampleVersion[]];
}

export function toRecipeRows(percents: PercentsByMaterial = {}): RecipeRow[] {
  return Object.entries(percents).map(([material, percent]) => ({ material, percent }));
}

/** Bernard Leach's 4-3-2-1 base. */
const LEACH_BASE = { 'Potash feldspar': 40, Silica: 30, Whiting: 20, Kaolin: 10 };
const CONE_SIX_BASE = {
  'Potash feldspar': 20,
  Silica: 20,
  Wollastonite: 20,
  'Ferro Frit 3134': 20,
  Kaolin: 20,
};

export const SAMPLE_RECIPES: SampleRecipe[] = [
  {
    name: 'Tenmoku',
    coneRange: '9-10',
    versions: [
      {
        daysAgo: 320,
        ingredients: { 'Potash feldspar': 48, Silica: 24, Whiting: 16, 'Ball clay': 12 },
        additions: { 'Red iron oxide': 4 },
        notes: 'From the evening class notebook. Thin and more amber than black.',
      },
      {
        daysAgo: 280,
        ingredients: { 'Potash feldspar': 43, Silica: 27, Whiting: 20, 'Ball clay': 10 },
        additions: { 'Red iron oxide': 6, Bentonite: 2 },
        notes: 'More iron and more whiting. Bentonite stops it settling.',
      },
      {
        daysAgo: 240,
        ingredients: LEACH_BASE,
        additions: { 'Red iron oxide': 8 },
        notes: 'Sieve at 80 mesh. Specific gravity 1.45, three-second dip. Breaks rust on rims.',
      },
    ],
  },
  {
    name: 'Celadon',
    coneRange: '9-10',
    versions: [
      {
        daysAgo: 300,
        ingredients: LEACH_BASE,
        additions: { 'Red iron oxide': 2 },
        notes: 'Olive on the buff clay, and it crazes.',
      },
      {
        daysAgo: 250,
        ingredients: { 'Potash feldspar': 36, Silica: 34, Whiting: 19, Kaolin: 11 },
        additions: { 'Red iron oxide': 1.25 },
        notes: 'More silica against the crazing. Best thick on porcelain, in reduction.',
      },
    ],
  },
  {
    name: 'Floating blue',
    coneRange: '5-6',
    versions: [
      {
        daysAgo: 290,
        ingredients: {
          'Nepheline syenite': 47.3,
          'Gerstley borate': 27,
          Silica: 20.3,
          Kaolin: 5.4,
        },
        additions: { Rutile: 4, 'Red iron oxide': 2, 'Cobalt oxide': 1, Bentonite: 1 },
        notes: 'Needs three coats to float. Goes muddy green where it is thin.',
      },
    ],
  },
  {
    name: 'Oatmeal',
    coneRange: '6-10',
    versions: [
      {
        daysAgo: 285,
        ingredients: { 'Potash feldspar': 46, Kaolin: 22, Dolomite: 21, Silica: 7, Whiting: 4 },
        additions: { Rutile: 3, 'Tin oxide': 2 },
        notes: 'Lets the speckle through. Stir often.',
      },
    ],
  },
  {
    name: 'Shino',
    coneRange: '10',
    versions: [
      {
        daysAgo: 270,
        ingredients: {
          'Nepheline syenite': 52,
          Spodumene: 18,
          'Ball clay': 16,
          Kaolin: 10,
          'Soda ash': 4,
        },
        notes: 'Always the first layer. Dry it slowly for carbon trapping.',
      },
    ],
  },
  {
    name: 'Copper red',
    coneRange: '9-10',
    versions: [
      {
        daysAgo: 260,
        ingredients: {
          'Potash feldspar': 50,
          Silica: 22,
          Whiting: 14,
          'Ferro Frit 3134': 11,
          Kaolin: 3,
        },
        additions: { 'Tin oxide': 1, 'Copper carbonate': 0.35 },
        notes: 'Start reduction early. It runs, so leave the foot bare.',
      },
    ],
  },
  {
    name: 'Ash green',
    coneRange: '9-10',
    versions: [
      {
        daysAgo: 255,
        ingredients: { 'Wood ash': 40, 'Potash feldspar': 40, 'Ball clay': 20 },
        additions: { 'Copper carbonate': 1.5 },
        notes: 'Apple wood ash, washed twice.',
      },
    ],
  },
  {
    name: 'Honey amber',
    coneRange: '5-6',
    versions: [
      {
        daysAgo: 250,
        ingredients: CONE_SIX_BASE,
        additions: { 'Red iron oxide': 4, Rutile: 1.5 },
        notes: 'Pools well in carving.',
      },
    ],
  },
  {
    name: 'Satin white',
    coneRange: '6-10',
    versions: [
      {
        daysAgo: 275,
        ingredients: { 'Potash feldspar': 34, Silica: 22, Kaolin: 18, Talc: 14, Whiting: 12 },
        additions: { Zircopax: 8 },
        notes: 'The liner for everything.',
      },
    ],
  },
  {
    name: 'Matte black',
    coneRange: '6-10',
    versions: [
      {
        daysAgo: 245,
        ingredients: { 'Nepheline syenite': 38, Dolomite: 20, Kaolin: 20, Silica: 18, Whiting: 4 },
        additions: { 'Black stain': 6 },
        notes: 'Cool slowly to keep it matte.',
      },
    ],
  },
];
