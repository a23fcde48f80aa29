import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { classifyStullPoint, type StullPoint } from '../../../domain/stullRegions';
import { useThemeColors } from '../../../theme/useThemeColors';
import { ChartLabel } from './ChartLabel';
import { describeStullPoint } from './chemistryLabels';
import { StullBackdrop } from './StullBackdrop';
import { CHART_SIZE, formatPoints, projectPoint } from './stullGeometry';

export interface PlottedVersion {
  versionNumber: number;
  point: StullPoint;
  isSelected: boolean;
}

/** `versions` is oldest first. A line joins them in that order. */
export function StullChart({ versions }: { versions: readonly PlottedVersion[] }): ReactNode {
  const colors = useThemeColors();
  const visibleVersions = versions.filter(version => classifyStullPoint(version.point));
  const selectedVersion = versions.find(version => version.isSelected);
  const summary = selectedVersion ? describeStullPoint(selectedVersion.point) : '';
  const selectedLast = [...visibleVersions].sort(
    (first, second) => Number(first.isSelected) - Number(second.isSelected),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Stull chart. ${summary}`}
      className="w-full max-w-[480px] self-center"
      style={{ aspectRatio: CHART_SIZE.width / CHART_SIZE.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}`}>
        <StullBackdrop />
        {visibleVersions.length > 1 && (
          <Polyline
            points={formatPoints(visibleVersions.map(version => version.point))}
            fill="none"
            stroke={colors.textMuted}
            strokeDasharray="3 3"
          />
        )}
        {selectedLast.map(version => (
          <VersionMarker key={version.versionNumber} {...version} />
        ))}
      </Svg>
    </View>
  );
}

function VersionMarker({ versionNumber, point, isSelected }: PlottedVersion): ReactNode {
  const colors = useThemeColors();
  const { x, y } = projectPoint(point);
  return (
    <G transform={`translate(${x} ${y})`}>
      {isSelected && <Circle r={14} fill={colors.primary} fillOpacity={0.2} />}
      <Circle
        r={isSelected ? 9.5 : 8}
        fill={isSelected ? colors.primary : colors.surface}
        stroke={isSelected ? colors.surface : colors.textMuted}
        strokeWidth={1.25}
      />
      <ChartLabel text={versionNumber} x={0} y={0} color={isSelected ? 'onPrimary' : 'text'} />
    </G>
  );
}
