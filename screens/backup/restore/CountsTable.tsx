import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackupFormatter } from '../../../components/backup/useBackupFormatter';
import { RowGroup } from '../../../components/display/RowGroup';
import { ThemedText } from '../../../components/display/ThemedText';
import type { RecordCounts } from '../../../services/backup/recordCounts';

const COUNT_ROWS: { name: keyof RecordCounts; label: string; isHiddenAtZero?: boolean }[] = [
  { name: 'pieces', label: 'Pieces' },
  { name: 'drafts', label: 'Drafts', isHiddenAtZero: true },
  { name: 'photoFiles', label: 'Photos' },
  { name: 'glazeRecipes', label: 'Recipes' },
  { name: 'testTiles', label: 'Test tiles' },
  { name: 'firings', label: 'Firings' },
  { name: 'checks', label: 'Checks', isHiddenAtZero: true },
  { name: 'marketEvents', label: 'Events' },
  { name: 'sales', label: 'Sales' },
];

const COLUMN_CLASS = 'w-[28%] text-right';

interface CountsTableProps {
  heading: string;
  counts: RecordCounts;
  /** Adds a column to compare with. A count that is lower than the current one is marked. */
  currentCounts: RecordCounts | null;
}

export function CountsTable({ heading, counts, currentCounts }: CountsTableProps): ReactNode {
  const { formatCount } = useBackupFormatter();
  const rows = COUNT_ROWS.filter(
    ({ name, isHiddenAtZero }) => !isHiddenAtZero || counts[name] > 0 || !!currentCounts?.[name],
  );

  return (
    <RowGroup>
      <View className="flex-row justify-end pb-2 pt-3.5" aria-hidden>
        {currentCounts && (
          <ThemedText
            variant="overline"
            maxFontSizeMultiplier={1.4}
            color="textMuted"
            className="text-right"
          >
            Now
          </ThemedText>
        )}
        <ThemedText
          variant="overline"
          maxFontSizeMultiplier={1.4}
          color="textMuted"
          className="min-w-[28%] pl-2 text-right"
        >
          {heading}
        </ThemedText>
      </View>
      {rows.map(({ name, label }) => {
        const count = counts[name];
        const currentCount = currentCounts?.[name];
        const comparison = currentCount === undefined ? '' : `now ${currentCount}, `;
        return (
          <View
            key={name}
            role="group"
            accessible
            aria-label={`${label}: ${comparison}${heading.toLowerCase()} ${count}`}
            className="flex-row items-center py-2.5"
          >
            <ThemedText className="flex-1">{label}</ThemedText>
            {currentCount !== undefined && (
              <ThemedText color="textMuted" isNumeric className={COLUMN_CLASS}>
                {formatCount(currentCount)}
              </ThemedText>
            )}
            <ThemedText
              variant="bodyStrong"
              color={count < (currentCount ?? 0) ? 'danger' : 'text'}
              isNumeric
              className={COLUMN_CLASS}
            >
              {formatCount(count)}
            </ThemedText>
          </View>
        );
      })}
    </RowGroup>
  );
}
