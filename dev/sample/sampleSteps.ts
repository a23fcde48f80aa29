import { addSampleCatalog } from './addSampleCatalog';
import { addSampleChecks } from './addSampleChecks';
import { addSampleFirings } from './addSampleFirings';
import { addSampleGlazes } from './addSampleGlazes';
import { addSampleMarkets } from './addSampleMarkets';
import { addSamplePieces } from './addSamplePieces';
import { addSampleTiles } from './addSampleTiles';
import type { SampleStudio } from './sampleStudio';

/** The steps run in order, so each can read the records of the earlier ones. */
export const SAMPLE_STEPS: ((studio: SampleStudio) => Promise<void>)[] = [
  addSampleCatalog,
  addSampleGlazes,
  addSamplePieces,
  addSampleFirings,
  addSampleTiles,
  addSampleChecks,
  addSampleMarkets,
];
