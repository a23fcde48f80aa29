import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/display/Card';
import { Icon } from '../../../components/display/Icon';
import { ThemedText } from '../../../components/display/ThemedText';
import { TilePhoto } from '../../../components/glazes/TilePhoto';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { useDateFormatter } from '../../../contexts/TodayContext';
import { useBestTileQuery } from '../../../hooks/glazes/useTileQueries';
import { usePickValue } from '../../../hooks/usePickValue';
import type { RecipeVersion } from '../../../services/glazes/getRecipe';

interface ComparedVersionCardProps {
  label: 'From' | 'To';
  versions: readonly RecipeVersion[];
  version: RecipeVersion;
  onChange: (versionId: string) => void;
}

/** One side of a comparison, pictured by its best tile. Pressing it picks another version. */
export function ComparedVersionCard(props: ComparedVersionCardProps): ReactNode {
  const { label, versions, version, onChange } = props;
  const pickValue = usePickValue();
  const { formatDate } = useDateFormatter();
  const tile = useBestTileQuery(version.id).data;

  function pickVersion(): void {
    const options = versions.map(({ id, versionNumber, createdAt }) => ({
      value: id,
      label: `Version ${versionNumber}`,
      detail: formatDate(createdAt),
    }));
    pickValue<string>(
      close => (
        <PickerSheet
          title={`Compare ${label.toLowerCase()}`}
          options={options}
          selectedValue={version.id}
          onSelect={close}
        />
      ),
      onChange,
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label} version ${version.versionNumber}`}
      onPress={pickVersion}
      className="flex-1 active:opacity-70"
    >
      <Card className="p-1.5">
        <TilePhoto
          fileName={tile?.coverFileName ?? null}
          rating={tile?.rating ?? null}
          tileCode={tile?.tileCode}
          className="aspect-[6/5] w-full rounded-input"
        />
        <View className="flex-row items-center justify-between px-2 pb-1 pt-2">
          <ThemedText variant="heading">v{version.versionNumber}</ThemedText>
          <Icon icon={ChevronDown} color="textMuted" size={18} />
        </View>
      </Card>
    </Pressable>
  );
}
