import type { PaperSize } from '../../platform/documents';
import { compareByName } from '../catalog/catalogItems';
import type { DocumentPiece } from './documentStock';
import { CONTENT_HEIGHT_POINTS } from './paper';
import { FOOTER_HEIGHT_POINTS } from './renderDocument';

/** Every block has a fixed height in points, so that page breaks do not depend on the printer. */
export const BLOCK_HEIGHTS = { title: 120, heading: 40, row: 40, total: 40 };

/** Identical pieces with consecutive serial numbers, from `piece.serialNumber` up. */
export interface PackingRow {
  piece: DocumentPiece;
  quantity: number;
}

/** The rows of one location that are on one page. */
export interface PackingSection {
  locationName: string;
  /** All the pieces of the location, including those on other pages. */
  pieces: DocumentPiece[];
  rows: PackingRow[];
  isContinued: boolean;
}

const NO_LOCATION_NAME = 'No location';

const ROW_FIELDS = [
  'name',
  'price',
  'clayName',
  'glazeNames',
  'coverFileName',
  'isPacked',
] as const;

/** Returns the sections of each page. A heading or the total is never alone at a page break. */
export function paginatePackingList(
  pieces: readonly DocumentPiece[],
  paperSize: PaperSize,
): PackingSection[][] {
  const pageHeight = CONTENT_HEIGHT_POINTS[paperSize] - FOOTER_HEIGHT_POINTS;
  const locations = groupByLocation(pieces);
  const lastRow = locations.at(-1)?.rows.at(-1);
  let page: PackingSection[] = [];
  let freeHeight = pageHeight - BLOCK_HEIGHTS.title;
  const pages = [page];

  for (const location of locations) {
    let section: PackingSection | undefined;
    for (const [rowIndex, row] of location.rows.entries()) {
      const rowHeight = BLOCK_HEIGHTS.row + (row === lastRow ? BLOCK_HEIGHTS.total : 0);
      if (rowHeight + (section ? 0 : BLOCK_HEIGHTS.heading) > freeHeight) {
        page = [];
        pages.push(page);
        freeHeight = pageHeight;
        section = undefined;
      }
      if (!section) {
        section = { ...location, rows: [], isContinued: rowIndex > 0 };
        page.push(section);
        freeHeight -= BLOCK_HEIGHTS.heading;
      }
      section.rows.push(row);
      freeHeight -= rowHeight;
    }
  }
  return pages;
}

/** In name order, with the pieces that have no location last. */
function groupByLocation(pieces: readonly DocumentPiece[]): Omit<PackingSection, 'isContinued'>[] {
  const piecesByLocation = new Map<string | null, DocumentPiece[]>();
  for (const piece of pieces) {
    const locationPieces = piecesByLocation.get(piece.locationName) ?? [];
    locationPieces.push(piece);
    piecesByLocation.set(piece.locationName, locationPieces);
  }
  return [...piecesByLocation]
    .sort(([first], [second]) => compareLocationNames(first, second))
    .map(([locationName, locationPieces]) => ({
      locationName: locationName ?? NO_LOCATION_NAME,
      pieces: locationPieces,
      rows: createRows(locationPieces),
    }));
}

function compareLocationNames(first: string | null, second: string | null): number {
  if (first === null) return 1;
  if (second === null) return -1;
  return compareByName({ name: first }, { name: second });
}

function createRows(pieces: readonly DocumentPiece[]): PackingRow[] {
  const rows: PackingRow[] = [];
  for (const piece of pieces) {
    const row = rows.at(-1);
    if (row && canExtendRow(row, piece)) row.quantity += 1;
    else rows.push({ piece, quantity: 1 });
  }
  return rows;
}

function canExtendRow(row: PackingRow, piece: DocumentPiece): boolean {
  return (
    piece.serialNumber === row.piece.serialNumber + row.quantity &&
    ROW_FIELDS.every(field => piece[field] === row.piece[field])
  );
}
