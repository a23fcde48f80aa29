import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CATALOG_LABELS } from '../../../components/catalog/catalogLabels';
import { CatalogSheet } from '../../../components/catalog/CatalogSheet';
import { TagsSheet } from '../../../components/catalog/TagsSheet';
import { RowGroup } from '../../../components/display/RowGroup';
import { ValueRow } from '../../../components/display/ValueRow';
import { GlazeLayersSheet } from '../../../components/glazes/GlazeLayersSheet';
import { useShowSheet } from '../../../contexts/SheetContext';
import { useCatalogName, useCatalogQuery } from '../../../hooks/catalog/useCatalogQuery';
import { useGlazeLayersLabel } from '../../../hooks/glazes/useGlazeLayersLabel';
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
  const showSheet = useShowSheet();
  const { value, onChange } = useController(props).field;
  const kind = CATALOG_KINDS_BY_FIELD[props.name];

  async function chooseItem(): Promise<void> {
    const id = await showSheet<string | null>(close => (
      <CatalogSheet
        kind={kind}
        selectedId={value}
        onSelect={close}
        onClear={value === null ? undefined : () => close(null)}
      />
    ));
    if (id !== undefined) onChange(id);
  }

  return (
    <ValueRow
      label={CATALOG_LABELS[kind].singular}
      value={useCatalogName(kind, value)}
      placeholder={PLACEHOLDER}
      onPress={() => void chooseItem()}
    />
  );
}

function GlazesRow({ control }: RowProps): ReactNode {
  const showSheet = useShowSheet();
  const { value, onChange } = useController({ control, name: 'glazeLayers' }).field;

  async function chooseLayers(): Promise<void> {
    const layers = await showSheet<GlazeLayer[]>(close => (
      <GlazeLayersSheet initialLayers={value} onDone={close} />
    ));
    if (layers) onChange(layers);
  }

  return (
    <ValueRow
      label="Glazes"
      value={useGlazeLayersLabel(value)}
      placeholder={PLACEHOLDER}
      onPress={() => void chooseLayers()}
    />
  );
}

function TagsRow({ control }: RowProps): ReactNode {
  const showSheet = useShowSheet();
  const { value, onChange } = useController({ control, name: 'tagIds' }).field;
  const selectedTags = useCatalogQuery('tags').data?.filter(tag => value.includes(tag.id));

  async function chooseTags(): Promise<void> {
    const tagIds = await showSheet<string[]>(close => (
      <TagsSheet initialTagIds={value} onDone={close} />
    ));
    if (tagIds) onChange(tagIds);
  }

  return (
    <ValueRow
      label="Tags"
      value={selectedTags?.map(tag => tag.name).join(', ')}
      placeholder={PLACEHOLDER}
      onPress={() => void chooseTags()}
    />
  );
}
