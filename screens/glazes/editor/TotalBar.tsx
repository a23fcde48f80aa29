import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TextButton } from '../../../components/controls/TextButton';
import { Icon } from '../../../components/display/Icon';
import { ThemedText } from '../../../components/display/ThemedText';
import { usePlatform } from '../../../contexts/PlatformContext';
import { createPercentSchema } from '../../../domain/recipeNumbers';
import { isTotalValid, scaleToHundred, sumPercents } from '../../../domain/recipes';
import { createTypedRowsSchema } from '../../../domain/recipeSchemas';
import { useRecipeFormatter } from '../../../hooks/glazes/useRecipeFormatter';
import { getCodeMessage } from '../../../messages/getErrorMessage';
import { useRecipeFormContext, useReplaceRows } from './formRows';

const STATUS_STYLES = {
  valid: { icon: CircleCheck, color: 'success' },
  incomplete: { icon: Sigma, color: 'textMuted' },
  refused: { icon: CircleAlert, color: 'danger' },
} as const;

/** The live total of the base. It becomes an error only after an attempt to save. */
export function TotalBar(): ReactNode {
  const { decimalSeparator } = usePlatform().locale;
  const { formatPercent } = useRecipeFormatter();
  const { control, getValues, trigger } = useRecipeFormContext();
  const { isSubmitted } = useFormState({ control });
  const replaceRows = useReplaceRows();
  const rows = useWatch({ control, name: 'ingredients' });
  const percentSchema = createPercentSchema(decimalSeparator);
  const total = sumPercents(rows.map(row => percentSchema.safeParse(row.percent).data ?? 0));
  const invalidStatus = isSubmitted ? 'refused' : 'incomplete';
  const status = isTotalValid(total) ? 'valid' : invalidStatus;
  const { icon, color } = STATUS_STYLES[status];

  function scaleRows(): void {
    const rowsSchema = createTypedRowsSchema(decimalSeparator);
    const ingredients = rowsSchema.safeParse(getValues('ingredients')).data;
    const additions = rowsSchema.safeParse(getValues('additions')).data;
    if (ingredients && additions) replaceRows(scaleToHundred({ ingredients, additions }));
    else void trigger(['ingredients', 'additions'], { shouldFocus: true });
  }

  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-2">
          <Icon icon={icon} color={color} />
          <ThemedText variant="bodyStrong" color={color} className="shrink" isNumeric>
            {`Total ${formatPercent(total)}`}
          </ThemedText>
        </View>
        {total > 0 && total !== 100 && <TextButton label="Scale to 100" onPress={scaleRows} />}
      </View>
      {status === 'refused' && (
        <ThemedText variant="caption" color="danger" role="alert">
          {getCodeMessage('RECIPE_TOTAL_OUT_OF_RANGE')}
        </ThemedText>
      )}
    </View>
  );
}
