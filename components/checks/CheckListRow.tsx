import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useDateFormatter } from '../../contexts/TodayContext';
import { useToggleCheckMutation } from '../../hooks/checks/useCheckMutations';
import { useHasPassed } from '../../hooks/checks/useHasPassed';
import { useReminderPermission } from '../../hooks/checks/useReminderPermission';
import type { CheckSummary } from '../../services/checks/listChecks';
import { joinDetails } from '../../utils/text';
import { CheckMark } from '../display/CheckMark';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { PiecePhoto } from '../pieces/PiecePhoto';

interface CheckListRowProps {
  check: CheckSummary;
  /** False on the piece's own screen. */
  showsPiece?: boolean;
  onPress: () => void;
}

/** The circle completes or reopens the check, and the rest of the row calls `onPress`. */
export function CheckListRow({ check, showsPiece = true, onPress }: CheckListRowProps): ReactNode {
  const { title, dueAt, doneAt, stageId, coverFileName } = check;
  const { formatRelativeDay, formatTime } = useDateFormatter();
  const toggleCheck = useToggleCheckMutation();
  const isAllowed = useReminderPermission()?.status === 'granted';
  const hasPassed = useHasPassed(dueAt);
  const isDone = doneAt !== null;
  const isOverdue = hasPassed && !isDone;
  const hasReminder = check.hasReminder === 1 && !hasPassed && !isDone;

  const subtitle = joinDetails([
    isOverdue && 'Overdue',
    isDone ? formatRelativeDay(doneAt) : `${formatRelativeDay(dueAt)}, ${formatTime(dueAt)}`,
    showsPiece && !isOverdue && check.pieceName,
  ]);
  const reminderLabel = isAllowed ? ', with a reminder' : ', reminder not allowed';

  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-label={title}
        aria-checked={isDone}
        disabled={toggleCheck.isPending}
        onPress={() => toggleCheck.mutate(check)}
        className="-ml-2.5 min-h-11 w-12 items-center justify-center self-stretch active:opacity-60"
      >
        <CheckMark isChecked={isDone} tone={isOverdue ? 'danger' : 'success'} />
      </Pressable>
      <View className="flex-1">
        <ListRow
          title={title}
          titleColor={isDone ? 'textMuted' : 'text'}
          subtitle={subtitle}
          subtitleColor={isOverdue ? 'danger' : 'textMuted'}
          accessibilityLabel={`${title}, ${subtitle}${hasReminder ? reminderLabel : ''}`}
          onPress={onPress}
          trailing={
            <>
              {hasReminder && (
                <Icon icon={isAllowed ? Bell : BellOff} color="textMuted" size={16} />
              )}
              {showsPiece && stageId !== null && (
                <PiecePhoto piece={{ stageId, coverFileName }} className="h-11 w-11 rounded-xl" />
              )}
            </>
          }
        />
      </View>
    </View>
  );
}
