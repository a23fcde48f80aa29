import { createCatalogItem } from '../../services/catalog/catalogItems';
import { saveCatalogItem } from '../../services/catalog/editCatalog';
import type { SampleStudio } from './sampleStudio';

const CLAY_BODIES = [
  { name: 'Speckled buff', coneRange: '6-10', notes: 'Shrinks 12%. Forgiving on the wheel.' },
  { name: 'Porcelain', coneRange: '9-11', notes: 'Dry slowly, under plastic.' },
  { name: 'Red stoneware', coneRange: '5-6', notes: 'Bloats above cone 6.' },
];
const LOCATION_NAMES = ['Damp box', 'Shelf A', 'Shelf B', 'Gallery'];
const TAG_NAMES = ['mugs', 'bowls', 'vases', 'winter range', 'seconds'];

export async function addSampleCatalog({ context }: SampleStudio): Promise<void> {
  for (const clayBody of CLAY_BODIES)
    await saveCatalogItem(context, { ...clayBody, kind: 'clayBodies' });
  for (const name of LOCATION_NAMES) await createCatalogItem(context, { kind: 'locations', name });
  for (const name of TAG_NAMES) await createCatalogItem(context, { kind: 'tags', name });
}
