import fc from 'fast-check';
import type { DocumentPiece } from './documentStock';
import { BLOCK_HEIGHTS, paginatePackingList } from './packingLayout';
import { CONTENT_HEIGHT_POINTS } from './paper';
import { FOOTER_HEIGHT_POINTS } from './renderDocument';

function buildPieces(overridesList: Partial<DocumentPiece>[]): DocumentPiece[] {
  return overridesList.map((overrides, index) => ({
    serialNumber: index + 1,
    name: 'Mug',
    price: 3800,
    clayName: null,
    glazeNames: null,
    locationName: null,
    coverFileName: null,
    isPacked: 0,
    ...overrides,
  }));
}

function listSections(overridesList: Partial<DocumentPiece>[]) {
  return paginatePackingList(buildPieces(overridesList), 'a4').flat();
}

function listQuantities(overridesList: Partial<DocumentPiece>[]) {
  return listSections(overridesList).flatMap(section => section.rows.map(row => row.quantity));
}

const stockArbitrary = fc
  .array(
    fc.record({
      name: fc.constantFrom('Mug', 'Bowl', 'Vase'),
      locationName: fc.constantFrom(null, 'A', 'B', 'C', 'D'),
    }),
    { minLength: 1, maxLength: 150, size: 'max' },
  )
  .map(buildPieces);

test('orders locations by name, with no location last', () => {
  const sections = listSections([{}, { locationName: 'Shelf' }, { locationName: 'gallery' }]);

  expect(sections.map(section => section.locationName)).toEqual([
    'gallery',
    'Shelf',
    'No location',
  ]);
});

test('puts identical pieces with consecutive numbers on one row', () => {
  expect(listQuantities([{}, {}, {}])).toEqual([3]);
});

test.each<Partial<DocumentPiece>>([{ serialNumber: 9 }, { price: 1 }, { isPacked: 1 }])(
  'starts a new row for a piece with %j',
  overrides => {
    expect(listQuantities([{}, {}, overrides])).toEqual([2, 1]);
  },
);

test('marks a location as continued on its later pages', () => {
  const sections = listSections(Array.from({ length: 20 }, (_, price) => ({ price })));

  expect(sections.map(section => section.isContinued)).toEqual([false, true]);
});

test('lists every piece exactly once', () => {
  fc.assert(
    fc.property(stockArbitrary, pieces => {
      const serialNumbers = paginatePackingList(pieces, 'letter')
        .flat()
        .flatMap(section => section.rows)
        .flatMap(row => Array.from({ length: row.quantity }, (_, i) => row.piece.serialNumber + i));
      expect(serialNumbers.sort((a, b) => a - b)).toEqual(pieces.map(piece => piece.serialNumber));
    }),
    { seed: 1 },
  );
});

test.each(['letter', 'a4'] as const)('fills no %s page past its footer', paperSize => {
  fc.assert(
    fc.property(stockArbitrary, pieces => {
      const pages = paginatePackingList(pieces, paperSize);
      const heights = pages.map(
        (sections, pageIndex) =>
          (pageIndex === 0 ? BLOCK_HEIGHTS.title : 0) +
          sections.length * BLOCK_HEIGHTS.heading +
          sections.flatMap(section => section.rows).length * BLOCK_HEIGHTS.row +
          (pageIndex === pages.length - 1 ? BLOCK_HEIGHTS.total : 0) +
          FOOTER_HEIGHT_POINTS,
      );
      expect(Math.max(...heights)).toBeLessThanOrEqual(CONTENT_HEIGHT_POINTS[paperSize]);
    }),
    { seed: 1 },
  );
});
