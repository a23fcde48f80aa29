import pluralize from 'pluralize';
import type { CatalogEntry } from '../../services/catalog/catalogUsage';

/** `12 pieces and 1 test tile`, or an empty string if nothing uses the entry. */
export function describeCatalogUsage({ pieceCount, tileCount }: CatalogEntry): string {
  return [
    pieceCount > 0 && pluralize('piece', pieceCount, true),
    tileCount > 0 && pluralize('test tile', tileCount, true),
  ]
    .filter(Boolean)
    .join(' and ');
}
