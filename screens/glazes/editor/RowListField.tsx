import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { Banner } from '../../../components/display/Banner';
import { MAX_RECIPE_ROWS } from '../../../domain/recipeSchemas';
import { getCodeMessage } from '../../../messages/getErrorMessage';
import { BLANK_ROW, useRecipeFormContext, type RowPath, type RowSection } from './formRows';
import { RowField } from './RowField';

const SECTION_LABELS = {
  ingredients: { row: 'Material', add: 'Add a material' },
  additions: { row: 'Addition', add: 'Add an addition' },
};

interface RowListFieldProps {
  section: RowSection;
  onActiveRowChange: (rowPath: RowPath | null) => void;
}

export function RowListField({ section, onActiveRowChange }: RowListFieldProps): ReactNode {
  const { control } = useRecipeFormContext();
  const { fields, append, remove } = useFieldArray({ control, name: section });
  const labels = SECTION_LABELS[section];

  return (
    <View className="gap-2">
      {fields.map((field, index) => (
        <RowField
          key={field.id}
          rowPath={`${section}.${index}`}
          label={`${labels.row} ${index + 1}`}
          onActiveRowChange={onActiveRowChange}
          onRemove={() => {
            onActiveRowChange(null);
            remove(index);
          }}
        />
      ))}
      {fields.length < MAX_RECIPE_ROWS ? (
        <View className="flex-row">
          <Chip
            role="button"
            label={labels.add}
            leadingIcon={Plus}
            onPress={() => append(BLANK_ROW)}
          />
        </View>
      ) : (
        <Banner tone="warning" message={getCodeMessage('RECIPE_TOO_MANY_ROWS')} />
      )}
    </View>
  );
}
