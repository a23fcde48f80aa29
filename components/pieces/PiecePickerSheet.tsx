import { useState, type ReactNode } from 'react';
import { usePieceGroupsQuery } from '../../hooks/board/usePieceListQueries';
import { SearchField } from '../fields/SearchField';
import { Sheet } from '../sheets/Sheet';
import { EmptyView } from '../states/EmptyView';
import { QueryView } from '../states/QueryView';
import { PieceListRows } from './PieceListRows';

interface PiecePickerSheetProps {
  title: string;
  onSelect: (pieceId: string) => void;
  footer?: ReactNode;
}

/** Picks one saved piece. A batch is one row, which stands for its first piece. */
export function PiecePickerSheet({ title, onSelect, footer }: PiecePickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const groupsQuery = usePieceGroupsQuery({ searchText });
  const emptyText =
    searchText.trim() === ''
      ? { title: 'No pieces yet', message: 'Add a piece, and it will show here.' }
      : { title: 'No pieces match', message: 'Try a name, a tag or a number.' };

  return (
    <Sheet title={title} layout="list" footer={footer}>
      <SearchField
        className="px-5 pb-3"
        placeholder="Search pieces"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={groupsQuery}>
        {groups =>
          groups.length === 0 ? (
            <EmptyView {...emptyText} />
          ) : (
            <PieceListRows
              groups={groups}
              onSelect={onSelect}
              onEndReached={groupsQuery.loadNextPage}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
