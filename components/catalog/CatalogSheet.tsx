import type { ReactNode } from 'react';
import { useCreateCatalogItemMutation } from '../../hooks/catalog/useCatalogMutations';
import type { CatalogKind } from '../../services/catalog/catalogItems';
import { Button } from '../controls/Button';
import { PickerSheet } from '../sheets/PickerSheet';
import { CATALOG_LABELS } from './catalogLabels';
import { useCatalogOptions } from './useCatalogOptions';

interface CatalogSheetProps {
  kind: CatalogKind;
  /** Defaults to the name of the kind. */
  title?: string;
  selectedId?: string | null;
  /** False for a filter, which only picks. */
  canCreate?: boolean;
  onSelect: (id: string) => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
}

/** Picks or creates one clay body, location or tag. */
export function CatalogSheet(props: CatalogSheetProps): ReactNode {
  const { kind, selectedId, canCreate = true, onSelect, onClear } = props;
  const createItem = useCreateCatalogItemMutation(kind);
  const { singular } = CATALOG_LABELS[kind];

  function createAndSelect(name: string): void {
    createItem.mutate(name, { onSuccess: item => onSelect(item.id) });
  }

  return (
    <PickerSheet
      {...useCatalogOptions(kind, canCreate)}
      title={props.title ?? singular}
      selectedValue={selectedId ?? undefined}
      onSelect={onSelect}
      onCreate={canCreate ? createAndSelect : undefined}
      footer={
        onClear && (
          <Button variant="secondary" label={`No ${singular.toLowerCase()}`} onPress={onClear} />
        )
      }
    />
  );
}
