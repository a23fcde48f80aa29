import { useState, type ReactNode } from 'react';
import { useCreateCatalogItemMutation } from '../../hooks/catalog/useCatalogMutations';
import { Button } from '../controls/Button';
import { OptionListSheet } from '../sheets/OptionListSheet';
import { useCatalogOptions } from './useCatalogOptions';

interface TagsSheetProps {
  title?: string;
  initialTagIds: readonly string[];
  onDone: (tagIds: string[]) => void;
}

/** Picks or creates any number of tags. */
export function TagsSheet({ title = 'Tags', initialTagIds, onDone }: TagsSheetProps): ReactNode {
  const [tagIds, setTagIds] = useState(initialTagIds);
  const createTag = useCreateCatalogItemMutation('tags');

  function addTag(tagId: string): void {
    setTagIds(ids => [...new Set([...ids, tagId])]);
  }

  function toggleTag(tagId: string): void {
    if (tagIds.includes(tagId)) setTagIds(tagIds.filter(id => id !== tagId));
    else addTag(tagId);
  }

  return (
    <OptionListSheet
      {...useCatalogOptions('tags', true)}
      title={title}
      role="checkbox"
      selectedValues={tagIds}
      isDirty={tagIds !== initialTagIds}
      onPressOption={toggleTag}
      onCreate={name => createTag.mutate(name, { onSuccess: tag => addTag(tag.id) })}
      footer={<Button label="Done" onPress={() => onDone([...tagIds])} />}
    />
  );
}
