import clsx from 'clsx';
import Percent from 'lucide-react-native/icons/percent';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Icon } from '../../../components/display/Icon';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { TextField } from '../../../components/fields/TextField';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { getCodeMessage } from '../../../messages/getErrorMessage';
import { useRecipeFormContext, type RowPath } from './formRows';

const PERCENT_FIELD_WIDTH = 100;
/** A field's text grows no further than this. */
const MAX_WIDTH_SCALE = 2;

interface RowFieldProps {
  rowPath: RowPath;
  /** Such as `Material 2`. */
  label: string;
  onActiveRowChange: (rowPath: RowPath | null) => void;
  onRemove: () => void;
}

/** A material and its percentage. Their error spans the row, because the percent field is narrow. */
export function RowField({
  rowPath,
  label,
  onActiveRowChange,
  onRemove,
}: RowFieldProps): ReactNode {
  const { control, setFocus } = useRecipeFormContext();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const {
    field: { ref: materialRef, value: material, onChange: setMaterial },
    fieldState: { error: materialError },
  } = useController({ control, name: `${rowPath}.material` });
  const {
    field: { ref: percentRef, value: percent, onChange: setPercent },
    fieldState: { error: percentError },
  } = useController({ control, name: `${rowPath}.percent` });
  const errorCode = (materialError ?? percentError)?.message;

  return (
    <FieldFrame label={label} isLabelHidden error={errorCode && getCodeMessage(errorCode)}>
      <View
        className={clsx(
          '-mr-3 flex-row items-center',
          isLargeText && 'flex-wrap justify-end gap-y-1 pb-3',
        )}
      >
        <TextField
          ref={materialRef}
          label={label}
          isLabelHidden
          isInvalid={materialError !== undefined}
          placeholder="Material"
          className={isLargeText ? 'w-full pr-3' : 'mr-2 flex-1'}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          value={material}
          onChangeText={text => {
            setMaterial(text);
            onActiveRowChange(rowPath);
          }}
          onFocus={() => onActiveRowChange(null)}
          onSubmitEditing={() => setFocus(`${rowPath}.percent`)}
        />
        <View style={{ width: PERCENT_FIELD_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) }}>
          <TextField
            ref={percentRef}
            label={`${label} percent`}
            isLabelHidden
            isInvalid={percentError !== undefined}
            inputMode="decimal"
            textAlign="right"
            selectTextOnFocus
            trailing={<Icon icon={Percent} color="textMuted" size={13} />}
            value={percent}
            onChangeText={setPercent}
            onFocus={() => onActiveRowChange(null)}
          />
        </View>
        <IconButton
          icon={X}
          variant="plain"
          label={`Remove ${label.toLowerCase()}`}
          onPress={onRemove}
        />
      </View>
    </FieldFrame>
  );
}
