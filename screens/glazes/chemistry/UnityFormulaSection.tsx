import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../../components/display/RowGroup';
import { ThemedText } from '../../../components/display/ThemedText';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { FLUXES, OXIDES, type Oxide, type OxideAmounts } from '../../../domain/materials/oxides';
import { formatOxide, OXIDE_NAMES } from './chemistryLabels';
import { useFormatFixed } from './useFormatFixed';

const GLASS_OXIDES: readonly Oxide[] = ['SiO2', 'Al2O3', 'B2O3'];

const OXIDE_GROUPS = [
  { title: 'Fluxes', barClass: 'bg-primary', oxides: FLUXES },
  { title: 'Glass formers and alumina', barClass: 'bg-info', oxides: GLASS_OXIDES },
  {
    title: 'Colourants and others',
    barClass: 'bg-success',
    oxides: OXIDES.filter(oxide => !FLUXES.includes(oxide) && !GLASS_OXIDES.includes(oxide)),
  },
];

/** A smaller amount would be written as 0.000. */
const MIN_SHOWN_MOLES = 0.0005;

export function UnityFormulaSection({ molesByOxide }: { molesByOxide: OxideAmounts }): ReactNode {
  const groups = OXIDE_GROUPS.map(group => ({
    ...group,
    rows: group.oxides
      .map(oxide => ({ oxide, moles: molesByOxide[oxide] ?? 0 }))
      .filter(row => row.moles >= MIN_SHOWN_MOLES)
      .sort((first, second) => second.moles - first.moles),
  })).filter(group => group.rows.length > 0);

  return (
    <View>
      <SectionHeading title="Unity formula" />
      <RowGroup>
        {groups.map(({ title, barClass, rows }) => (
          <View key={title} className="gap-2 py-3.5">
            <ThemedText variant="overline" color="textMuted">
              {title}
            </ThemedText>
            {rows.map(row => (
              <OxideRow
                key={row.oxide}
                {...row}
                barClass={barClass}
                fullBarMoles={Math.max(1, ...rows.map(({ moles }) => moles))}
              />
            ))}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

interface OxideRowProps {
  oxide: Oxide;
  moles: number;
  fullBarMoles: number;
  barClass: string;
}

function OxideRow({ oxide, moles, fullBarMoles, barClass }: OxideRowProps): ReactNode {
  const molesText = useFormatFixed()(moles, 3);
  return (
    <View
      accessible
      role="group"
      aria-label={`${OXIDE_NAMES[oxide]}, ${molesText}`}
      className="flex-row items-center gap-3"
    >
      <View className="w-[48%] flex-row flex-wrap items-baseline gap-x-2">
        <ThemedText variant="bodyStrong" className="min-w-11">
          {formatOxide(oxide)}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {OXIDE_NAMES[oxide]}
        </ThemedText>
      </View>
      <View className="h-1.5 flex-1 rounded-full bg-surfaceMuted">
        <View
          className={clsx('h-1.5 min-w-1.5 rounded-full', barClass)}
          style={{ width: `${(moles / fullBarMoles) * 100}%` }}
        />
      </View>
      <ThemedText variant="bodyStrong" isNumeric>
        {molesText}
      </ThemedText>
    </View>
  );
}
