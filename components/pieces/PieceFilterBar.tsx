import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStage } from '../../contexts/StudioSetupContext';
import { useCatalogName } from '../../hooks/catalog/useCatalogQuery';
import { useRecipeName } from '../../hooks/glazes/useRecipeName';
import { usePickValue } from '../../hooks/usePickValue';
import type { CatalogKind } from '../../services/catalog/catalogItems';
import type { PieceFilter } from '../../services/pieces/pieceFilter';
import { CatalogSheet } from '../catalog/CatalogSheet';
import { ChipRow } from '../controls/ChipRow';
import { FilterChip } from '../controls/FilterChip';
import { SearchField } from '../fields/SearchField';
import { RecipeSheet } from '../glazes/RecipeSheet';
import { StageSheet } from './StageSheet';

interface PieceFilterBarProps {
  filter: PieceFilter;
  onChange: (filter: PieceFilter) => void;
  hasStageFilter?: boolean;
}

interface FilterField {
  key: Exclude<keyof PieceFilter, 'searchText'>;
  label: string;
  valueName: string | undefined;
  renderSheet: (onSelect: (id: string) => void) => ReactNode;
}

/** The search field and filter chips of a list of pieces. It includes the page gutters. */
export function PieceFilterBar(props: PieceFilterBarProps): ReactNode {
  const { filter, onChange, hasStageFilter = true } = props;
  const pickValue = usePickValue();
  const fields = useFilterFields(filter).filter(({ key }) => hasStageFilter || key !== 'stageId');

  return (
    <View className="gap-2 px-5 pb-2">
      <SearchField
        placeholder="Search name, notes or tags"
        compactPlaceholder="Search pieces"
        value={filter.searchText ?? ''}
        onChangeText={searchText => onChange({ ...filter, searchText })}
      />
      <ChipRow>
        {fields.map(field => (
          <FilterChip
            key={field.key}
            label={field.label}
            // A value that has since been deleted has no name, and must still be clearable.
            valueLabel={filter[field.key] && (field.valueName ?? field.label)}
            onOpen={() =>
              pickValue(field.renderSheet, id => onChange({ ...filter, [field.key]: id }))
            }
            onClear={() => onChange({ ...filter, [field.key]: undefined })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function createCatalogSheetRenderer(kind: CatalogKind): FilterField['renderSheet'] {
  return onSelect => <CatalogSheet kind={kind} canCreate={false} onSelect={onSelect} />;
}

/** In this order the last chip is partly visible at 390 pt, which shows that the row scrolls. */
function useFilterFields(filter: PieceFilter): FilterField[] {
  return [
    {
      key: 'stageId',
      label: 'Stage',
      valueName: useStage(filter.stageId)?.name,
      renderSheet: onSelect => <StageSheet title="Stage" onSelect={onSelect} />,
    },
    {
      key: 'tagId',
      label: 'Tag',
      valueName: useCatalogName('tags', filter.tagId),
      renderSheet: createCatalogSheetRenderer('tags'),
    },
    {
      key: 'clayBodyId',
      label: 'Clay',
      valueName: useCatalogName('clayBodies', filter.clayBodyId),
      renderSheet: createCatalogSheetRenderer('clayBodies'),
    },
    {
      key: 'recipeId',
      label: 'Glaze',
      valueName: useRecipeName(filter.recipeId),
      renderSheet: onSelect => <RecipeSheet onSelect={onSelect} />,
    },
    {
      key: 'locationId',
      label: 'Location',
      valueName: useCatalogName('locations', filter.locationId),
      renderSheet: createCatalogSheetRenderer('locations'),
    },
  ];
}
