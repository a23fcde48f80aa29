import {
  listCatalogItems,
  type CatalogItem,
  type CatalogKind,
} from '../../services/catalog/catalogItems';
import { listCatalogEntries, type CatalogEntry } from '../../services/catalog/catalogUsage';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

export function useCatalogQuery(kind: CatalogKind): QueryState<CatalogItem[]> {
  return useServiceQuery(['catalog', kind], ({ database }) => listCatalogItems(database, kind));
}

/** The name of an item, or undefined if `id` is absent, deleted or still loading. */
export function useCatalogName(
  kind: CatalogKind,
  id: string | null | undefined,
): string | undefined {
  return useCatalogQuery(kind).data?.find(item => item.id === id)?.name;
}

export function useCatalogEntriesQuery(kind: CatalogKind): QueryState<CatalogEntry[]> {
  return useServiceQuery(['catalogEntries', kind], context => listCatalogEntries(context, kind));
}
