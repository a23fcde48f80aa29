import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/display/Badge';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { ThemedText } from '../../../components/display/ThemedText';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { joinDetails } from '../../../utils/text';
import { describeStullPoint } from './chemistryLabels';
import { StullChart, type PlottedVersion } from './StullChart';
import { useFormatFixed } from './useFormatFixed';

/** The chart, and below it each version's values as text. `versions` is oldest first. */
export function StullSection({ versions }: { versions: readonly PlottedVersion[] }): ReactNode {
  const formatFixed = useFormatFixed();
  return (
    <View>
      <SectionHeading title="Stull chart" />
      <RowGroup>
        <View className="gap-2 py-3.5">
          <StullChart versions={versions} />
          <ThemedText variant="caption" color="textMuted">
            The hatched area tends to craze. Stull mapped glazes fired to cone 11 with 0.3 K₂O and
            0.7 CaO. At other cones and with other fluxes it’s only a guide, so fire a tile.
          </ThemedText>
        </View>
        {[...versions].reverse().map(({ versionNumber, point, isSelected }) => (
          <ListRow
            key={versionNumber}
            leading={
              <Badge label={`v${versionNumber}`} tone={isSelected ? 'primary' : 'neutral'} />
            }
            title={describeStullPoint(point)}
            subtitle={joinDetails([
              `SiO₂ ${formatFixed(point[0], 2)}`,
              `Al₂O₃ ${formatFixed(point[1], 2)}`,
            ])}
          />
        ))}
      </RowGroup>
    </View>
  );
}
