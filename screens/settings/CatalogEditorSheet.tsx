import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CATALOG_LABELS } from '../../components/catalog/catalogLabels';
import { Button } from '../../components/controls/Button';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormConeField } from '../../components/firings/FormConeField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useConfirm } from '../../contexts/ConfirmationContext';
import { useShowToast } from '../../contexts/ToastContext';
import {
  useDeleteCatalogItemMutation,
  useSaveCatalogItemMutation,
} from '../../hooks/catalog/useCatalogMutations';
import type { CatalogKind } from '../../services/catalog/catalogItems';
import type { CatalogEntry } from '../../services/catalog/catalogUsage';
import { catalogValuesSchema } from '../../services/catalog/editCatalog';
import { describeCatalogUsage } from './describeCatalogUsage';

interface CatalogEditorSheetProps {
  kind: CatalogKind;
  /** Absent for a new item. */
  entry?: CatalogEntry;
  onDone: () => void;
}

export function CatalogEditorSheet({ kind, entry, onDone }: CatalogEditorSheetProps): ReactNode {
  const noun = CATALOG_LABELS[kind].singular.toLowerCase();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const saveItem = useSaveCatalogItemMutation();
  const deleteItem = useDeleteCatalogItemMutation(kind);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(catalogValuesSchema),
    defaultValues: {
      name: entry?.name ?? '',
      coneRange: entry?.coneRange ?? '',
      notes: entry?.notes ?? '',
    },
  });

  const submitForm = handleSubmit(values =>
    saveItem.mutate(
      { ...values, kind, id: entry?.id },
      {
        onSuccess: outcome => {
          if (outcome === 'merged') showToast({ message: `Merged with “${values.name}”` });
          onDone();
        },
      },
    ),
  );

  async function confirmDeletion(item: CatalogEntry): Promise<void> {
    const usage = describeCatalogUsage(item);
    const isConfirmed = await confirm({
      title: `Delete “${item.name}”?`,
      message: usage
        ? `It will be taken off ${usage}. Nothing else is deleted.`
        : 'Nothing uses it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteItem.mutate(item.id, { onSuccess: () => onDone() });
  }

  return (
    <FormSheet
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      isDirty={formState.isDirty}
      error={saveItem.error}
      submitButton={{
        label: `Save ${noun}`,
        isBusy: saveItem.isPending,
        onPress: () => void submitForm(),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={CATALOG_LABELS[kind].example}
        autoCapitalize={kind === 'tags' ? 'none' : 'sentences'}
        hint={kind === 'tags' && entry ? 'Give it another tag’s name to merge the two.' : undefined}
      />
      {kind === 'clayBodies' && (
        <>
          <FormConeField control={control} name="coneRange" label="Cone range" placeholder="5–6" />
          <FormTextField
            control={control}
            name="notes"
            label="Notes"
            placeholder="Supplier, shrinkage, how it throws"
            multiline
          />
        </>
      )}
      {entry && (
        <Button
          label={`Delete ${noun}`}
          variant="danger"
          icon={Trash}
          onPress={() => void confirmDeletion(entry)}
        />
      )}
    </FormSheet>
  );
}
