import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CATALOG_LABELS } from '../../../components/catalog/catalogLabels';
import { CatalogSheet } from '../../../components/catalog/CatalogSheet';
import { TagsSheet } from '../../../components/catalog/TagsSheet';
import { RowGroup } from '../../../components/display/RowGroup';
import { ValueRow } from '../../../components/display/ValueRow';
import { GlazeLayersSheet } from '../../../components/glazes/GlazeLayersSheet';
import { useCatalogName, useCatalogQuery } from '../../../hooks/catalog/useCatalogQuery';
import { useGlazeLayersLabel } from '../../../hooks/glazes/useGlazeLayersLabel';
import { usePickValue } from '../../../hooks/usePickValue';
import type { GlazeLayer } from '../../../services/glazes/pieceGlazes';
import type { PieceValues } from '../../../services/pieces/pieceValues';

const PLACEHOLDER = 'None yet';
const CATALOG_KINDS_BY_FIELD = { clayBodyId: 'clayBodies', locationId: 'locations' } as const;

interface RowProps {
  control: Control<PieceValues>;
}

/** The fields that are picked in a sheet. */
export function PieceChoiceRows({ control }: RowProps): ReactNode {
  return (
    <RowGroup>
      <CatalogRow control={control} name="clayBodyId" />
      <GlazesRow control={control} />
      <CatalogRow control={control} name="locationId" />
      <TagsRow control={control} />
    </RowGroup>
  );
}

function CatalogRow(props: RowProps & { name: keyof typeof CATALOG_KINDS_BY_FIELD }): ReactNode {
  const pickValue = usePickValue();
  const { value, onChange } = useController(props).field;
  const kind = CATALOG_KINDS_BY_FIELD[props.name];

  function chooseItem(): void {
    pickValue<string | null>(
      close => (
        <CatalogSheet
          kind={kind}
          selectedId={value}
          onSelect={close}
          onClear={value === null ? undefined : () => close(null)}
        />
      ),
      onChange,
    );
  }

  return (
    <ValueRow
      label={CATALOG_LABELS[kind].singular}
      value={useCatalogName(kind, value)}
      placeholder={PLACEHOLDER}
      onPress={chooseItem}
    />
  );
}

function GlazesRow({ control }: RowProps): ReactNode {
  const pickValue = usePickValue();
  const { value, onChange } = useController({ control, name: 'glazeLayers' }).field;

  function chooseLayers(): void {
    pickValue<GlazeLayer[]>(
      close => <GlazeLayersSheet initialLayers={value} onDone={close} />,
      onChange,
    );
  }

  return (
    <ValueRow
      label="Glazes"
      value={useGlazeLayersLabel(value)}
      placeholder={PLACEHOLDER}
      onPress={chooseLayers}
    />
  );
}

function TagsRow({ control }: RowProps): ReactNode {
  const pickValue = usePickValue();
  const { value, onChange } = useController({ control, name: 'tagIds' }).field;
  const selectedTags = useCatalogQuery('tags').data?.filter(tag => value.includes(tag.id));

  function chooseTags(): void {
    pickValue<string[]>(close => <TagsSheet initialTagIds={value} onDone={close} />, onChange);
  }

  return (
    <ValueRow
      label="Tags"
      value={selectedTags?.map(tag => tag.name).join(', ')}
      placeholder={PLACEHOLDER}
      onPress={chooseTags}
    />
  );
}
