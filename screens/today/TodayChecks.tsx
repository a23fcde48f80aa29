import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckListRow } from '../../components/checks/CheckListRow';
import { Icon } from '../../components/display/Icon';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { RowGroup } from '../../components/display/RowGroup';
import { ThemedText } from '../../components/display/ThemedText';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { useDateFormatter } from '../../contexts/TodayContext';
import type { CheckSummary } from '../../services/checks/listChecks';
import type { Excerpt, TodayOverview } from '../../services/today/getTodayOverview';
import { NoChecksState } from '../checks/NoChecksState';

/** Overdue and today's checks, then the next 7 days. */
export function TodayChecks({ overview }: { overview: TodayOverview }): ReactNode {
  const navigation = useNavigation();
  const { dueChecks, upcomingChecks, hasChecks, hasPieces, loadedFirings } = overview;
  const allChecksAction = { label: 'All checks', onPress: () => navigation.navigate('Checks') };

  if (!hasChecks && !hasPieces && loadedFirings.length === 0) return <NoChecksState />;

  return (
    <>
      {dueChecks.items.length > 0 ? (
        <CheckCard checks={dueChecks} />
      ) : (
        <NothingDueCard overview={overview} />
      )}
      {hasChecks && (
        <View>
          <SectionHeading title="Next 7 days" action={allChecksAction} />
          {upcomingChecks.items.length > 0 ? (
            <CheckCard checks={upcomingChecks} />
          ) : (
            <NothingUpcomingText laterCheck={overview.laterCheck} />
          )}
        </View>
      )}
    </>
  );
}

function CheckCard({ checks }: { checks: Excerpt<CheckSummary> }): ReactNode {
  const navigation = useNavigation();

  function openCheck({ id, pieceId }: CheckSummary): void {
    if (pieceId === null) navigation.navigate('CheckEditor', { checkId: id });
    else navigation.navigate('PieceDetail', { pieceId });
  }

  return (
    <RowGroup>
      {checks.items.map(check => (
        <CheckListRow key={check.id} check={check} onPress={() => openCheck(check)} />
      ))}
      {checks.hasMore && (
        <ListRow
          title="See the rest"
          titleColor="primary"
          onPress={() => navigation.navigate('Checks')}
        />
      )}
    </RowGroup>
  );
}

function NothingDueCard({ overview }: { overview: TodayOverview }): ReactNode {
  const navigation = useNavigation();
  const hasOpenChecks = overview.upcomingChecks.items.length > 0 || overview.laterCheck !== null;
  const title = hasOpenChecks ? 'Nothing due today' : 'No checks planned';
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={hasOpenChecks ? 'You’re all caught up' : 'Plan when to trim, turn or unload'}
        leading={<IconTile icon={CalendarCheck} tone={hasOpenChecks ? 'success' : 'primary'} />}
        trailing={<Icon icon={Plus} color="primary" />}
        accessibilityLabel={`${title}. Plan a check`}
        onPress={() => navigation.navigate('CheckEditor')}
      />
    </RowGroup>
  );
}

function NothingUpcomingText({ laterCheck }: { laterCheck: CheckSummary | null }): ReactNode {
  const { formatDate } = useDateFormatter();
  return (
    <ThemedText color="textMuted">
      {laterCheck ? `Nothing until ${formatDate(laterCheck.dueAt)}.` : 'Nothing planned.'}
    </ThemedText>
  );
}
