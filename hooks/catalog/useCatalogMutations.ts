import {
  createCatalogItem,
  type CatalogItem,
  type CatalogKind,
} from '../../services/catalog/catalogItems';
import {
  deleteCatalogItem,
  saveCatalogItem,
  type CatalogSaveInput,
} from '../../services/catalog/editCatalog';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

export function useCreateCatalogItemMutation(
  kind: CatalogKind,
): ServiceMutation<string, CatalogItem> {
  return useServiceMutation((context, name) => createCatalogItem(context, { kind, name }));
}

export function useSaveCatalogItemMutation(): ServiceMutation<
  CatalogSaveInput,
  'saved' | 'merged'
> {
  return useServiceMutation(saveCatalogItem, { errorDisplay: 'inline' });
}

export function useDeleteCatalogItemMutation(kind: CatalogKind): ServiceMutation<string> {
  return useServiceMutation((context, id) => deleteCatalogItem(context, { kind, id }));
}
