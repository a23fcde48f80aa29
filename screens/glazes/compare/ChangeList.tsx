import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/display/Badge';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import type { RowChange } from '../../../domain/recipeComparison';
import { useRecipeFormatter } from '../../../hooks/glazes/useRecipeFormatter';

export function ChangeList({ title, changes }: { title: string; changes: RowChange[] }): ReactNode {
  if (changes.length === 0) return null;
  return (
    <View>
      <SectionHeading title={title} />
      <RowGroup>
        {changes.map(change => (
          <ChangeRow key={change.material} change={change} />
        ))}
      </RowGroup>
    </View>
  );
}

function ChangeRow({ change }: { change: RowChange }): ReactNode {
  const { formatNumber, formatPercent } = useRecipeFormatter();
  const { material, kind, percentDelta } = change;
  const from = formatPercent(change.fromPercent);
  const to = formatPercent(change.toPercent);
  const signedDifference = `${percentDelta > 0 ? '+' : '−'}${formatNumber(Math.abs(percentDelta))}`;
  const rowPropsByKind = {
    added: { subtitle: to, trailing: <Badge label="Added" tone="success" /> },
    removed: { subtitle: `Was ${from}`, trailing: <Badge label="Removed" tone="danger" /> },
    changed: {
      subtitle: `${from} to ${to}`,
      trailing: <Badge label={signedDifference} tone="warning" />,
    },
    unchanged: { subtitle: to, trailing: <Badge label="Same" /> },
  };
  return <ListRow title={material} {...rowPropsByKind[kind]} />;
}
