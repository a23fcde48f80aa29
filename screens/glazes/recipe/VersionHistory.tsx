import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../../../components/display/CheckMark';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { useDateFormatter } from '../../../contexts/TodayContext';
import { joinDetails } from '../../../utils/text';
import { describeUsage } from './describeUsage';
import type { VersionSelectionProps } from './VersionChips';

export function VersionHistory({
  recipe,
  version,
  onSelectVersion,
}: VersionSelectionProps): ReactNode {
  const { formatDate } = useDateFormatter();
  return (
    <View>
      <SectionHeading title="Version history" />
      <RowGroup>
        {recipe.versions.map(({ id, versionNumber, createdAt, usage }) => (
          <ListRow
            key={id}
            role="radio"
            isChecked={id === version.id}
            title={`Version ${versionNumber}`}
            subtitle={joinDetails([formatDate(createdAt), describeUsage(usage)])}
            trailing={id === version.id ? <CheckMark isChecked /> : undefined}
            onPress={() => onSelectVersion(id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
