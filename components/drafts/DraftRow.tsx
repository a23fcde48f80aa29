import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter, useToday } from '../../contexts/TodayContext';
import { formatSerialNumber } from '../../domain/serialNumbers';
import type { DraftSummary } from '../../services/drafts/listDrafts';
import { countDaysSince } from '../../utils/localDate';
import { joinDetails } from '../../utils/text';
import { Badge } from '../display/Badge';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Photo } from '../display/Photo';

/** A draft that has not changed for more days than this is flagged. */
const MAX_UNFLAGGED_AGE_DAYS = 30;

export function DraftRow({ draft }: { draft: DraftSummary }): ReactNode {
  const navigation = useNavigation();
  const { formatRelativeDay } = useDateFormatter();
  const ageDays = countDaysSince(draft.updatedAt, useToday());
  const flag = ageDays > MAX_UNFLAGGED_AGE_DAYS && `${ageDays} days old`;
  const title = draft.name.trim() || 'Untitled piece';
  const description =
    draft.sourceSerialNumber === null
      ? 'New piece'
      : `Changes to ${formatSerialNumber(draft.sourceSerialNumber)}`;
  const subtitle = joinDetails([description, !flag && formatRelativeDay(draft.updatedAt)]);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`Draft, ${title}, ${joinDetails([subtitle, flag])}`}
      leading={
        draft.coverFileName === null ? (
          <IconTile icon={PencilLine} tone="neutral" />
        ) : (
          <Photo fileName={draft.coverFileName} className="h-11 w-11 rounded-xl" />
        )
      }
      trailing={
        flag ? (
          <View className="max-w-[40%]">
            <Badge label={flag} tone="warning" />
          </View>
        ) : undefined
      }
      onPress={() => navigation.navigate('PieceEditor', { draftId: draft.id })}
    />
  );
}
