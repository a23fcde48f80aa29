import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CheckListRow } from '../../components/checks/CheckListRow';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { GroupedList } from '../../components/display/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useChecksQuery } from '../../hooks/checks/useCheckQueries';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { RootScreenProps } from '../../navigation/types';
import type { CheckStatus } from '../../services/checks/listChecks';
import { NoChecksState } from './NoChecksState';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Planned' },
  { value: 'done', label: 'Done' },
] as const;

export function ChecksScreen({ navigation }: RootScreenProps<'Checks'>): ReactNode {
  const [status, setStatus] = useState<CheckStatus>('open');
  const query = useChecksQuery(status);
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <StackHeader title="Checks">
        <IconButton
          icon={Plus}
          label="New check"
          variant="primary"
          onPress={() => navigation.navigate('CheckEditor')}
        />
      </StackHeader>
      <View className="px-5 pb-3">
        <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </View>
      <QueryView query={query}>
        {checks => (
          <GroupedList
            key={status}
            items={checks}
            paddingBottom={bottomInset}
            onEndReached={query.loadNextPage}
            renderRow={check => (
              <CheckListRow
                check={check}
                onPress={() => navigation.navigate('CheckEditor', { checkId: check.id })}
              />
            )}
            emptyState={
              status === 'open' ? (
                <NoChecksState />
              ) : (
                <EmptyView
                  illustration="pots"
                  title="Nothing done yet"
                  message="Checks you tick off are kept here."
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
