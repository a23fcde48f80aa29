import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { suggestMaterialNames } from '../../../domain/materials/suggestMaterialNames';
import { useRecipeFormContext, type RowPath } from './formRows';

interface MaterialSuggestionsProps {
  rowPath: RowPath;
  /** Shown while there is nothing to suggest. */
  fallback: ReactNode;
}

/** Completions for the material that is being typed. They sit above the keyboard. */
export function MaterialSuggestions({ rowPath, fallback }: MaterialSuggestionsProps): ReactNode {
  const { control, setValue, setFocus, clearErrors } = useRecipeFormContext();
  const text = useWatch({ control, name: `${rowPath}.material` });
  const names = text.trim() === '' ? [] : suggestMaterialNames(text);
  if (names.length === 0 || names.includes(text)) return fallback;

  function acceptName(name: string): void {
    setValue(`${rowPath}.material`, name, { shouldDirty: true });
    clearErrors(`${rowPath}.material`);
    setFocus(`${rowPath}.percent`);
  }

  return (
    <ChipRow>
      {names.map(name => (
        <Chip key={name} role="button" label={name} onPress={() => acceptName(name)} />
      ))}
    </ChipRow>
  );
}
