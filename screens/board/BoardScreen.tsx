import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { SelectionHeader } from '../../components/selection/SelectionHeader';
import { usePieceSelection } from '../../components/selection/usePieceSelection';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useStages } from '../../contexts/StudioSetupContext';
import { useStagePieceCountsQuery } from '../../hooks/board/useBoardQueries';
import { Board } from './Board';

export function BoardScreen(): ReactNode {
  const navigation = useNavigation();
  const stages = useStages();
  const selection = usePieceSelection();
  const countsQuery = useStagePieceCountsQuery();
  const hasPieces = Object.values(countsQuery.data ?? {}).some(count => count > 0);
  const activeCount = stages
    .filter(stage => stage.kind === 'active')
    .reduce((count, stage) => count + (countsQuery.data?.[stage.id] ?? 0), 0);

  return (
    <Screen isWide>
      {selection.isActive ? (
        <SelectionHeader selection={selection} eyebrow="Work Board" />
      ) : (
        <TabHeader
          title="Work Board"
          eyebrow={hasPieces ? `${pluralize('piece', activeCount, true)} in progress` : ''}
        >
          <IconButton icon={Flame} label="Firings" onPress={() => navigation.navigate('Firings')} />
          {hasPieces && (
            <IconButton icon={ListChecks} label="Select pieces" onPress={selection.start} />
          )}
        </TabHeader>
      )}
      <QueryView query={countsQuery}>
        {pieceCounts =>
          hasPieces ? (
            <Board pieceCounts={pieceCounts} selection={selection} />
          ) : (
            <ScreenBody>
              <EmptyView
                illustration="pots"
                title="Nothing on the board"
                message="Add a piece, then drag it from stage to stage as you work."
                action={{
                  label: 'Add a piece',
                  icon: Plus,
                  onPress: () => navigation.navigate('PieceEditor'),
                }}
              />
            </ScreenBody>
          )
        }
      </QueryView>
      {selection.isActive && <SelectionBar selection={selection} />}
    </Screen>
  );
}
