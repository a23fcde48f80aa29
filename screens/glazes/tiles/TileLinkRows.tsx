import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CatalogSheet } from '../../../components/catalog/CatalogSheet';
import { RowGroup } from '../../../components/display/RowGroup';
import { ValueRow } from '../../../components/display/ValueRow';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { FiringSheet } from '../../../components/firings/FiringSheet';
import { VersionSheet } from '../../../components/glazes/VersionSheet';
import { useCatalogName } from '../../../hooks/catalog/useCatalogQuery';
import { useVersionLabel } from '../../../hooks/glazes/useVersionLabel';
import { usePickValue } from '../../../hooks/usePickValue';
import { getCodeMessage } from '../../../messages/getErrorMessage';
import type { TileValues } from '../../../services/glazes/saveTile';
import { useFiringLabel } from './useFiringLabel';

/** The glaze, clay body and firing of the tile form. */
export function TileLinkRows({ control }: { control: Control<TileValues> }): ReactNode {
  const pickValue = usePickValue();
  const { field: version, fieldState } = useController({ control, name: 'recipeVersionId' });
  const { field: clayBody } = useController({ control, name: 'clayBodyId' });
  const { field: firing } = useController({ control, name: 'firingId' });
  const errorCode = fieldState.error?.message;

  return (
    <FieldFrame label="Glaze" isLabelHidden error={errorCode && getCodeMessage(errorCode)}>
      <RowGroup>
        <ValueRow
          label="Glaze"
          value={useVersionLabel(version.value)}
          placeholder="Choose"
          onPress={() =>
            pickValue<string>(
              close => <VersionSheet selectedId={version.value} onSelect={close} />,
              version.onChange,
            )
          }
        />
        <ValueRow
          label="Clay body"
          value={useCatalogName('clayBodies', clayBody.value)}
          onPress={() =>
            pickValue<string | null>(
              close => (
                <CatalogSheet
                  kind="clayBodies"
                  selectedId={clayBody.value}
                  onSelect={close}
                  onClear={() => close(null)}
                />
              ),
              clayBody.onChange,
            )
          }
        />
        <ValueRow
          label="Firing"
          value={useFiringLabel(firing.value)}
          onPress={() =>
            pickValue<string | null>(
              close => (
                <FiringSheet
                  selectedId={firing.value}
                  onSelect={close}
                  onClear={() => close(null)}
                />
              ),
              firing.onChange,
            )
          }
        />
      </RowGroup>
    </FieldFrame>
  );
}
