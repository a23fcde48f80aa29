import {
  createCatalogItem,
  type CatalogItem,
  type CatalogKind,
} from '../../services/catalog/catalogItems';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

export function useCreateCatalogItemMutation(
  kind: CatalogKind,
): ServiceMutation<string, CatalogItem> {
  return useServiceMutation((context, name) => createCatalogItem(context, { kind, name }));
}
