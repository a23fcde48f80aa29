import { listAnalysesBySimilarity } from './listAnalysesBySimilarity';
import { MATERIAL_ANALYSES, resolveMaterial } from './materialCatalog';
import { OXIDES, sumOxides } from './oxides';
import { suggestMaterialNames } from './suggestMaterialNames';

test('every name, alias and generic name resolves to its own analysis', () => {
  const misresolvedNames = MATERIAL_ANALYSES.flatMap(analysis =>
    [analysis.name, ...(analysis.aliases ?? []), ...(analysis.genericNames ?? [])].filter(
      name => resolveMaterial(name)?.analysis !== analysis,
    ),
  );

  expect(misresolvedNames).toEqual([]);
});

test('no analysis exceeds 100% by more than rounding', () => {
  const totals = MATERIAL_ANALYSES.map(analysis => sumOxides(analysis.percentByOxide, OXIDES));

  expect(Math.max(...totals)).toBeLessThan(100.5);
});

test.each([
  [' ball clay, om4 ', 'OM-4 Ball Clay'],
  ['CAOLIN', 'Kaolin (theoretical)'],
  ['Flint 325 mesh', 'Silica'],
  ['Whiting (chalk)', 'Whiting'],
  ['Kaolin (calcined)', 'Calcined Kaolin'],
])('"%s" resolves to %s', (name, analysisName) => {
  expect(resolveMaterial(name)?.analysis.name).toBe(analysisName);
});

test.each(['EPK (calcined)', 'Frit 3135', 'constructor', ''])('"%s" is unknown', name => {
  expect(resolveMaterial(name)).toBeUndefined();
});

test('a generic name is marked as assumed', () => {
  expect(resolveMaterial('Ball clay')?.source).toBe('assumed');
});

test('a match overrides the built-in analysis', () => {
  expect(resolveMaterial('ball clay', { 'Ball Clay': 'Hyplas 71 Ball Clay' })).toMatchObject({
    analysis: { name: 'Hyplas 71 Ball Clay' },
    source: 'matched',
  });
});

test('a match to an analysis that does not exist is ignored', () => {
  expect(resolveMaterial('Silica', { Silica: 'Missing' })?.source).toBe('named');
});

test('analyses that share a word with the material are listed first', () => {
  expect(listAnalysesBySimilarity('Local feldspar')[0]?.name).toBe('Custer Feldspar');
});

describe('suggestMaterialNames', () => {
  test('puts names that start with the text first', () => {
    expect(suggestMaterialNames('sil')[0]).toBe('Silica');
  });

  test('finds a later word of a name', () => {
    expect(suggestMaterialNames('3134')).toEqual(['Ferro Frit 3134']);
  });

  test('finds a material by its alias', () => {
    expect(suggestMaterialNames('flint')).toEqual(['Silica']);
  });

  test('returns nothing for blank text', () => {
    expect(suggestMaterialNames(' ')).toEqual([]);
  });
});
