import type { CatalogKind } from '../../services/catalog/catalogItems';

export const CATALOG_LABELS: Record<
  CatalogKind,
  { singular: string; plural: string; example: string }
> = {
  clayBodies: { singular: 'Clay body', plural: 'Clay bodies', example: 'Speckled buff' },
  locations: { singular: 'Location', plural: 'Locations', example: 'Damp box' },
  tags: { singular: 'Tag', plural: 'Tags', example: 'mugs' },
};
