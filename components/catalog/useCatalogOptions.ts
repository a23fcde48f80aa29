import { useCatalogQuery } from '../../hooks/catalog/useCatalogQuery';
import type { CatalogKind } from '../../services/catalog/catalogItems';
import type { OptionSource } from '../sheets/OptionListSheet';
import { CATALOG_LABELS } from './catalogLabels';

export function useCatalogOptions(
  kind: CatalogKind,
  canCreate: boolean,
): Pick<OptionSource<string>, 'options' | 'emptyMessage'> {
  const { data, error, refetch } = useCatalogQuery(kind);
  const { plural, example } = CATALOG_LABELS[kind];
  const hint = canCreate
    ? `Type a name above to add one, such as “${example}”.`
    : 'Add one to a piece first.';
  return {
    options: { data: data?.map(item => ({ value: item.id, label: item.name })), error, refetch },
    emptyMessage: `No ${plural.toLowerCase()} yet. ${hint}`,
  };
}
