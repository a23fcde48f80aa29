import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { GroupedList } from '../../../components/display/GroupedList';
import { SearchField } from '../../../components/fields/SearchField';
import { PieceGroupSelectRow } from '../../../components/pieces/PieceGroupSelectRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { useStages } from '../../../contexts/StudioSetupContext';
import { useLoadableGroupsQuery } from '../../../hooks/firings/useFiringQueries';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { replaceItems } from '../../../utils/replaceItems';
import { AddAllButton, type LoadProps } from './AddAllButton';

interface LoadPickerSheetProps extends LoadProps {
  isUnloaded: boolean;
  /** Listed whatever their stage. */
  includedIds: string[];
}

/** Calls `onChange` once, with the whole load, when the user is done. */
export function LoadPickerSheet(props: LoadPickerSheetProps): ReactNode {
  const { firingId, isUnloaded, includedIds } = props;
  const stages = useStages();
  const [searchText, setSearchText] = useState('');
  const [pieceIds, setPieceIds] = useState(props.pieceIds);
  const query = useLoadableGroupsQuery({ firingId, isUnloaded, includedIds, searchText });
  const selectedIds = new Set(pieceIds);

  function selectInGroup(group: PieceGroup, selectedGroupIds: string[]): void {
    setPieceIds([...replaceItems(pieceIds, group.pieceIds, selectedGroupIds)]);
  }

  return (
    <Sheet
      title="Choose pieces"
      subtitle={`${pluralize('piece', pieceIds.length, true)} chosen`}
      layout="list"
      isDirty={pieceIds !== props.pieceIds}
      footer={
        <>
          {!isUnloaded && <AddAllButton {...props} pieceIds={pieceIds} onChange={setPieceIds} />}
          <Button label="Done" onPress={() => props.onChange(pieceIds)} />
        </>
      }
    >
      <SearchField
        className="px-5 pb-3"
        placeholder="Search pieces"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query}>
        {groups => (
          <GroupedList
            items={groups}
            onEndReached={query.loadNextPage}
            renderRow={group => (
              <PieceGroupSelectRow
                group={group}
                selectedIds={selectedIds}
                detail={stages.find(stage => stage.id === group.stageId)?.name}
                onChange={selectedGroupIds => selectInGroup(group, selectedGroupIds)}
              />
            )}
            emptyState={
              searchText.trim() === '' ? (
                <EmptyView
                  illustration="kiln"
                  title="Nothing ready to fire"
                  message="Pieces show here once they are dry, bisqued or glazed, unless they’re in another kiln."
                />
              ) : (
                <EmptyView title="No pieces match" message="Try a name, a tag or a number." />
              )
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}
