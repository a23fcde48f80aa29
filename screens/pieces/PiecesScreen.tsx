import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import { useCallback, useState, type ReactNode } from 'react';
import { Chip } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { PieceFilterBar } from '../../components/pieces/PieceFilterBar';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { SelectionHeader } from '../../components/selection/SelectionHeader';
import { usePieceSelection } from '../../components/selection/usePieceSelection';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import {
  useMatchingPieceCount,
  useTotalPieceCountQuery,
} from '../../hooks/board/usePieceListQueries';
import type { PieceFilter } from '../../services/pieces/pieceFilter';
import { PieceGrid } from './grid/PieceGrid';

const NO_FILTER: PieceFilter = {};

export function PiecesScreen(): ReactNode {
  const navigation = useNavigation();
  const selection = usePieceSelection();
  const [filter, setFilter] = useState(NO_FILTER);
  const clearFilter = useCallback(() => setFilter(NO_FILTER), []);
  const totalQuery = useTotalPieceCountQuery();
  const totalCount = totalQuery.data ?? 0;
  const matchCount = useMatchingPieceCount(filter) ?? totalCount;
  const eyebrow = describeCounts(matchCount, totalCount);
  const addPiece = (): void => navigation.navigate('PieceEditor');

  return (
    <Screen isWide>
      {selection.isActive ? (
        <SelectionHeader selection={selection} eyebrow={eyebrow}>
          <Chip
            role="button"
            label="All"
            accessibilityLabel="Select all"
            leadingIcon={CheckCheck}
            onPress={() => selection.selectMatching(filter)}
          />
        </SelectionHeader>
      ) : (
        <TabHeader title="Pieces" eyebrow={eyebrow}>
          {totalCount > 0 && (
            <IconButton icon={ListChecks} label="Select pieces" onPress={selection.start} />
          )}
          <IconButton icon={Plus} label="New piece" variant="primary" onPress={addPiece} />
        </TabHeader>
      )}
      <QueryView query={totalQuery} skeleton="grid">
        {pieceCount =>
          pieceCount === 0 ? (
            <ScreenBody>
              <EmptyView
                illustration="crate"
                title="No pieces yet"
                message="A photo and a name are enough to start."
                action={{ label: 'Add your first piece', icon: Plus, onPress: addPiece }}
              />
            </ScreenBody>
          ) : (
            <>
              <PieceFilterBar filter={filter} onChange={setFilter} />
              <PieceGrid filter={filter} selection={selection} onClearFilter={clearFilter} />
            </>
          )
        }
      </QueryView>
      {selection.isActive && <SelectionBar selection={selection} />}
    </Screen>
  );
}

function describeCounts(matchCount: number, totalCount: number): string {
  if (totalCount === 0) return '';
  const total = pluralize('piece', totalCount, true);
  return matchCount === totalCount ? total : `${matchCount} of ${total}`;
}
