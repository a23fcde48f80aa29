import { createCatalogItem } from '../../services/catalog/catalogItems';
import { requireRow } from '../../services/errors/serviceError';
import { listFirings } from '../../services/firings/listFirings';
import { listVersions } from '../../services/glazes/listRecipes';
import { saveTile } from '../../services/glazes/saveTile';
import { toLocalDate } from '../../utils/localDate';
import type { SampleStudio } from './sampleStudio';

type SampleTile = [
  daysAgo: number,
  versionLabel: string,
  clayBodyName: string,
  photoName: string | null,
  rating: number | null,
  result: string,
];

/** A tile belongs to the sample firing of the same day, if there is one. */
const SAMPLE_TILES: SampleTile[] = [
  [300, 'Tenmoku v1', 'Speckled buff', 'shino', 2, 'Thin and rusty. Needs more iron.'],
  [285, 'Celadon v1', 'Speckled buff', 'ash-green', 3, 'Olive, with fine crazing.'],
  [265, 'Tenmoku v2', 'Speckled buff', 'honey-amber', 4, 'A good amber, but still not black.'],
  [188, 'Honey amber v1', 'Red stoneware', 'honey-amber', 4, 'Pools dark in the grooves.'],
  [188, 'Oatmeal v1', 'Speckled buff', 'oatmeal', 4, 'Soft and toasty at the edges.'],
  [161, 'Ash green v1', 'Speckled buff', 'ash-green', 3, 'Rivulets where thick. Ran 1 cm.'],
  [161, 'Shino v1', 'Speckled buff', 'shino', 4, 'Orange flashing, a few pinholes.'],
  [134, 'Floating blue v1', 'Red stoneware', 'floating-blue', 5, 'Three coats. It floats.'],
  [134, 'Blue Rutile', 'Speckled buff', 'floating-blue', 3, 'Two coats is too thin.'],
  [98, 'Copper red v1', 'Porcelain', 'copper-red', 5, 'Oxblood, breaking white on the rim.'],
  [98, 'Celadon v2', 'Porcelain', 'celadon', 5, 'Clear blue-green with no crazing.'],
  [10, 'Tenmoku v3', 'Speckled buff', 'tenmoku', 5, 'Deep black, breaking rust. This is the one.'],
  [10, 'Tenmoku v3', 'Porcelain', 'tenmoku', 4, 'Glossier here, and it moves a little more.'],
  [1, 'Matte black v1', 'Speckled buff', null, null, 'One dip on the left, two on the right.'],
];

export async function addSampleTiles(studio: SampleStudio): Promise<void> {
  const { context, importPhoto, setDaysAgo } = studio;
  const versions = await listVersions(context.database);
  const firings = (await listFirings(context.database, null)).items;

  for (const [daysAgo, versionLabel, clayBodyName, photoName, rating, result] of SAMPLE_TILES) {
    setDaysAgo(daysAgo);
    const date = toLocalDate(context.platform.clock.now());
    const version = versions.find(({ label }) => label === versionLabel);
    const clayBody = await createCatalogItem(context, { kind: 'clayBodies', name: clayBodyName });
    await saveTile(context, {
      values: {
        tileCode: '',
        recipeVersionId: requireRow(version, `versionLabel ${versionLabel}`).id,
        clayBodyId: clayBody.id,
        firingId: firings.find(firing => firing.date === date)?.id ?? null,
        photos: photoName === null ? [] : [await importPhoto(`tile-${photoName}`)],
        rating,
        result,
      },
    });
  }
}
