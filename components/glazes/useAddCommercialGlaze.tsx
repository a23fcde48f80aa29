import type { ReactNode } from 'react';
import { useCreateCommercialGlazeMutation } from '../../hooks/glazes/useRecipeMutations';
import { usePickValue } from '../../hooks/usePickValue';
import type { CreateOption } from '../sheets/OptionListSheet';
import { RecipeDetailsSheet } from './RecipeDetailsSheet';

/** For an empty picker that offers to add the searched name. */
export const NO_GLAZES_MESSAGE =
  'No glazes yet. Type a name above to add a commercial glaze, or write a recipe in the Glaze Lab.';

/** Returns a function that asks for the details of a new commercial glaze, starting from `name`. */
export function useAddCommercialGlaze(onAdded: (versionId: string) => void): CreateOption {
  const pickValue = usePickValue();
  return (name, clearSearch) =>
    pickValue<string>(
      close => <CommercialGlazeSheet name={name} onAdded={close} />,
      versionId => {
        clearSearch();
        onAdded(versionId);
      },
    );
}

interface CommercialGlazeSheetProps {
  name: string;
  onAdded: (versionId: string) => void;
}

function CommercialGlazeSheet({ name, onAdded }: CommercialGlazeSheetProps): ReactNode {
  return (
    <RecipeDetailsSheet
      title="Commercial glaze"
      subtitle="One you buy ready mixed"
      submitLabel="Add glaze"
      initialDetails={{ name, brand: '', coneRange: '' }}
      hasBrand
      mutation={useCreateCommercialGlazeMutation()}
      onSaved={({ versionId }) => onAdded(versionId)}
    />
  );
}
