export interface SamplePiece {
  name: string;
  /** A file of dev/public/sample-photos for each photo, the cover first. */
  photos: string[];
  quantity: number;
  stage: string;
  startedDaysAgo: number;
  clay?: string;
  glazes?: string[];
  location?: string;
  tags?: string[];
  price?: string;
  notes?: string;
  /** Entries, each written on the day on which the piece reached `stage`. */
  journal?: { stage: string; text: string; photos?: string[] }[];
}

const BUFF = 'Speckled buff';
const PORCELAIN = 'Porcelain';
const RED = 'Red stoneware';

type FinishedRow = [
  name: string,
  photo: string,
  quantity: number,
  clay: string,
  glaze: string,
  tag: string,
  price: string,
  location: string,
];

/** Oldest first. */
const FINISHED_ROWS: FinishedRow[] = [
  ['Oatmeal mug', 'mug-oatmeal', 14, BUFF, 'Oatmeal', 'mugs', '32', 'Shelf A'],
  ['Shino tumbler', 'tumbler-shino', 10, RED, 'Shino', 'winter range', '28', 'Shelf A'],
  ['Dinner plate', 'plate-oatmeal', 8, BUFF, 'Oatmeal', 'winter range', '45', 'Shelf B'],
  ['Blue mug', 'mug-floating-blue', 12, RED, 'Floating blue', 'mugs', '36', 'Shelf A'],
  ['Tea bowl', 'tea-bowl-shino', 6, BUFF, 'Shino', 'bowls', '48', 'Gallery'],
  ['Celadon mug', 'mug-celadon', 10, PORCELAIN, 'Celadon', 'mugs', '42', 'Shelf B'],
  ['Planter', 'planter-satin-white', 4, RED, 'Satin white', 'seconds', '24', 'Shelf B'],
  ['Fruit bowl', 'serving-bowl-celadon', 3, PORCELAIN, 'Celadon', 'bowls', '95', 'Gallery'],
  ['Milk jug', 'jug-satin-white', 3, BUFF, 'Satin white', 'winter range', '54', 'Shelf A'],
  ['Black tea bowl', 'tea-bowl-matte-black', 2, RED, 'Matte black', 'bowls', '52', 'Gallery'],
  ['Sake bottle', 'bottle-matte-black', 1, RED, 'Matte black', 'vases', '68', 'Gallery'],
  ['Ash bottle', 'bottle-ash-green', 1, BUFF, 'Ash green', 'vases', '120', 'Gallery'],
  ['Lidded jar', 'lidded-jar-celadon', 1, PORCELAIN, 'Celadon', 'winter range', '110', 'Gallery'],
  ['Water jug', 'jug-honey-amber', 1, RED, 'Honey amber', 'winter range', '78', 'Shelf B'],
  ['Bud vase', 'bud-vase-copper-red', 1, PORCELAIN, 'Copper red', 'vases', '32', 'Shelf B'],
  ['Serving bowl', 'serving-bowl-floating-blue', 1, RED, 'Floating blue', 'bowls', '85', 'Shelf A'],
  ['Moon jar', 'moon-jar-satin-white', 1, PORCELAIN, 'Satin white', 'vases', '180', 'Gallery'],
];

const FINISHED_PIECES = FINISHED_ROWS.map(
  ([name, photo, quantity, clay, glaze, tag, price, location], index): SamplePiece => ({
    name,
    quantity,
    clay,
    price,
    location,
    photos: [photo],
    glazes: [glaze],
    tags: [tag],
    stage: 'Finished',
    startedDaysAgo: 220 - index * 9,
  }),
);

const TENMOKU_MUG: SamplePiece = {
  name: 'Tenmoku mug',
  photos: ['mug-tenmoku', 'mug-bisque', 'mug-leather-hard'],
  quantity: 1,
  stage: 'Finished',
  startedDaysAgo: 24,
  clay: BUFF,
  glazes: ['Tenmoku'],
  location: 'Shelf B',
  tags: ['mugs', 'winter range'],
  price: '38',
  notes: '420 g of clay, thrown to 11 × 9 cm. Holds 350 ml.',
  journal: [
    { stage: 'Wet', text: 'Fuller belly than the last run.', photos: ['mug-wet'] },
    {
      stage: 'Leather hard',
      text: 'Pulled the handle a little thicker at the top. It sits better with two fingers.',
      photos: ['mug-leather-hard', 'mug-bisque'],
    },
    { stage: 'Finished', text: 'Breaks to rust on the rim. Keep this thickness.' },
  ],
};

type WorkRow = [
  name: string,
  photo: string,
  quantity: number,
  stage: string,
  startedDaysAgo: number,
  clay: string,
  tag: string,
  location: string,
];

const WORK_ROWS: WorkRow[] = [
  ['Wide platter', 'plate-oatmeal', 1, 'Failed', 30, BUFF, 'seconds', 'Shelf B'],
  ['Espresso cup', 'mug-bisque', 8, 'Glazed', 18, PORCELAIN, 'mugs', 'Shelf B'],
  ['Stem vase', 'bud-vase-bisque', 4, 'Bisqued', 17, PORCELAIN, 'vases', 'Shelf B'],
  ['Tall mug', 'mug-bisque', 6, 'Bisqued', 15, BUFF, 'mugs', 'Shelf B'],
  ['Large moon jar', 'moon-jar-bone-dry', 1, 'Dry', 14, PORCELAIN, 'vases', 'Shelf A'],
  ['Small moon jar', 'moon-jar-bone-dry', 3, 'Dry', 9, PORCELAIN, 'vases', 'Shelf A'],
  ['Ramen bowl', 'serving-bowl-leather-hard', 6, 'Leather hard', 6, RED, 'bowls', 'Damp box'],
  ['Soup mug', 'mug-leather-hard', 4, 'Leather hard', 5, BUFF, 'mugs', 'Damp box'],
  ['Salad bowl', 'serving-bowl-leather-hard', 1, 'Leather hard', 4, RED, 'bowls', 'Damp box'],
  ['Breakfast mug', 'mug-wet', 12, 'Wet', 1, BUFF, 'mugs', 'Damp box'],
];

const PIECES_IN_PROGRESS = WORK_ROWS.map(
  ([name, photo, quantity, stage, startedDaysAgo, clay, tag, location]): SamplePiece => ({
    name,
    quantity,
    stage,
    startedDaysAgo,
    clay,
    location,
    photos: [photo],
    tags: [tag],
    glazes: stage === 'Glazed' ? ['Celadon', 'Copper red'] : [],
  }),
);

const TEAPOT_IDEA: SamplePiece = {
  name: 'Side-handle teapot',
  photos: [],
  quantity: 1,
  stage: 'Idea',
  startedDaysAgo: 40,
  notes: 'About 400 ml, with a built-in strainer. Try it in the red clay, unglazed outside.',
};

/** In serial number order. The grid shows the last first, so finished one-offs come late. */
export const SAMPLE_PIECES: SamplePiece[] = [
  ...FINISHED_PIECES.slice(0, 10),
  TEAPOT_IDEA,
  ...PIECES_IN_PROGRESS,
  ...FINISHED_PIECES.slice(10),
  TENMOKU_MUG,
];
