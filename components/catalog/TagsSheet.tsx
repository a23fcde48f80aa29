import { useState, type ReactNode } from 'react';
import { useCreateCatalogItemMutation } from '../../hooks/catalog/useCatalogMutations';
import { useCatalogQuery } from '../../hooks/catalog/useCatalogQuery';
import { matchesSearch } from '../../utils/text';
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
  const [searchText, setSearchText] = useState('');
  const tags = useCatalogQuery('tags').data ?? [];
  const typedName = searchText.trim();
  // Text that matches no tag is a new tag's name, not a search.
  const hasNewName = typedName !== '' && !tags.some(tag => matchesSearch(tag.name, typedName));

  function addTag(tagId: string): void {
    setTagIds(ids => [...new Set([...ids, tagId])]);
  }

  function toggleTag(tagId: string): void {
    if (tagIds.includes(tagId)) setTagIds(tagIds.filter(id => id !== tagId));
    else addTag(tagId);
  }

  function createAndAddTag(name: string, clearSearch: () => void): void {
    createTag.mutate(name, {
      onSuccess: tag => {
        addTag(tag.id);
        clearSearch();
      },
    });
  }

  function finishSelection(): void {
    if (hasNewName) createTag.mutate(typedName, { onSuccess: tag => onDone([...tagIds, tag.id]) });
    else onDone([...tagIds]);
  }

  return (
    <OptionListSheet
      {...useCatalogOptions('tags', true)}
      title={title}
      role="checkbox"
      selectedValues={tagIds}
      isDirty={tagIds !== initialTagIds}
      onPressOption={toggleTag}
      onCreate={createAndAddTag}
      onSearchTextChange={setSearchText}
      footer={
        <Button
          label={hasNewName ? `Done, with “${typedName}”` : 'Done'}
          onPress={finishSelection}
        />
      }
    />
  );
}
