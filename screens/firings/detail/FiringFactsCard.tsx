import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/display/Badge';
import { RowGroup } from '../../../components/display/RowGroup';
import { ThemedText } from '../../../components/display/ThemedText';
import { ValueRow } from '../../../components/display/ValueRow';
import { FiringTypeTile } from '../../../components/firings/FiringTypeTile';
import { useFiringStatus } from '../../../components/firings/useFiringStatus';
import { useDateFormatter } from '../../../contexts/TodayContext';
import { formatCone, formatConeTemperature, parseConeRange } from '../../../domain/cones';
import type { FiringSummary } from '../../../services/firings/listFirings';

export function FiringFactsCard({ firing }: { firing: FiringSummary }): ReactNode {
  const { formatLongDate } = useDateFormatter();
  const status = useFiringStatus(firing);
  const coneRange = parseConeRange(firing.cone);

  return (
    <RowGroup>
      <View className="flex-row flex-wrap items-center gap-3 py-4">
        <FiringTypeTile type={firing.type} />
        <View className="min-w-[45%] flex-1">
          <ThemedText variant={coneRange ? 'title' : 'heading'} maxFontSizeMultiplier={1.4}>
            {formatCone(firing.cone) || 'No cone noted'}
          </ThemedText>
          {coneRange && (
            <ThemedText variant="caption" color="textMuted" isNumeric>
              {formatConeTemperature(coneRange)}
            </ThemedText>
          )}
        </View>
        {status && <Badge label={status} tone="info" />}
      </View>
      {firing.atmosphere !== null && <ValueRow label="Atmosphere" value={firing.atmosphere} />}
      {firing.unloadedAt !== null && (
        <ValueRow label="Unloaded" value={formatLongDate(firing.unloadedAt)} />
      )}
      {firing.notes !== '' && (
        <ThemedText selectable className="py-3.5">
          {firing.notes}
        </ThemedText>
      )}
    </RowGroup>
  );
}
